// The diary book, on A5. document.json is a BookDocument of document.py.
#import "theme.typ": *
#import "drawings.typ": draw-map, draw-profile

#let book = json("document.json")
#let photo-gap = book.photo_gap_mm * 1mm

#set document(title: book.title, author: book.author)
#set page(paper: "a5", margin: (x: (148 - book.text_width_mm) / 2 * 1mm, top: 16mm, bottom: 20mm))
#set text(font: body-fonts, size: 9.5pt, fill: colors.text, lang: book.language, top-edge: 0.7em)
#set par(leading: 0.78em, spacing: 1.6em)
#show heading: it => block(above: 0mm, below: 0mm, title-text(size: 15pt, it.body))

#let typeset-cover() = page(margin: 0mm, fill: colors.hero, {
  let picture = if book.cover_photo == none { "hills.svg" } else { book.cover_photo.file_name }
  place(image(picture, width: 100%, height: 124mm, fit: "cover"))
  place(dy: 124mm, block(width: 100%, height: 86mm, inset: (x: 15mm, y: 13mm), {
    set par(leading: 0.55em)
    let title-size = if book.title.clusters().len() > 36 { 16pt } else { 25pt }
    stack(
      spacing: 5.5mm,
      label-text(book.labels.subtitle, fill: colors.highlight),
      title-text(book.title, size: title-size, fill: white),
      text(book.author, size: 11pt, fill: white),
    )
    place(bottom + left, dy: -3mm, small-text(book.dates, size: 8.5pt, fill: colors.on-hero-muted))
    place(bottom + right, dx: 2mm, dy: 2mm, image("mark.svg", width: 14mm))
  }))
})

#let get-day-label(day) = label("day-" + str(day.number))

#let typeset-overview() = {
  heading(book.labels.walk)
  if book.map != none { block(above: 5mm, draw-map(book.map)) }
  if book.totals.len() > 0 {
    block(above: 5mm, grid(
      columns: (1fr,) * 4,
      ..book.totals.map(((value, name)) => stack(
        spacing: 2mm,
        title-text(value, size: 12pt, fill: colors.hero),
        small-text(name),
      )),
    ))
  }
  block(above: 5mm, table(
    columns: (auto, auto, 1fr, auto, 9mm),
    align: (left, left, left, right, right),
    inset: (x, _) => (y: 1.7mm, left: if x == 0 { 0mm } else { 3mm }, right: 0mm),
    stroke: (top: 0.4pt + colors.border, rest: none),
    ..book.days.map(day => (
      small-text(str(day.number), weight: "bold", fill: colors.accent),
      small-text(day.short_date),
      small-text(day.stage_names, fill: colors.text),
      small-text(day.distance),
      context link(get-day-label(day), small-text(str(counter(page).at(get-day-label(day)).first()))),
    )).flatten(),
  ))
}

#let typeset-day-header(day) = block(
  width: 100%,
  above: 0mm,
  below: 5.5mm,
  inset: (bottom: 3mm),
  stroke: (bottom: 0.5pt + colors.border),
  breakable: false,
  sticky: true,
  {
    let has-stage = day.stage_names != ""
    let day-name = book.labels.day + " " + str(day.number)
    block(below: 3.5mm, label-text(if has-stage { day-name + " · " + day.date } else { day-name }))
    [#heading(if has-stage { day.stage_names } else { day.date }) #get-day-label(day)]
    if day.distance != "" {
      let climb = if day.climb != "" { " · " + book.labels.climb + " " + day.climb }
      block(above: 2.5mm, grid(
        columns: (1fr, auto),
        align: bottom,
        small-text(day.distance + climb, size: 8.5pt),
        if day.elevations_m.len() > 1 {
          draw-profile(day.elevations_m, rgb(day.color), 46mm, 7mm)
        } else { box(height: 4mm) },
      ))
    }
  },
)

// Leaves room for a photo and reports it as a PhotoFrame of photo_overlay.py.
#let reserve-photo-frame(photo) = {
  let (width, height) = (photo.width_mm * 1mm, photo.height_mm * 1mm)
  block(width: width, height: height, place(top + left, context {
    let position = here().position()
    let frame = (
      file_name: photo.file_name,
      page_number: position.page,
      x: position.x.pt(),
      y: position.y.pt(),
      width: width.pt(),
      height: height.pt(),
    )
    [#metadata(frame) <photo-frame>]
  }))
}

#let typeset-entry(entry) = {
  for paragraph in entry.paragraphs {
    set text(dir: if paragraph.is_right_to_left { rtl } else { ltr })
    block(width: 100%, par(paragraph.text))
  }
  for (index, row) in entry.photo_rows.enumerate() {
    block(
      width: 100%,
      above: if index == 0 { 5.5mm } else { photo-gap },
      below: if index == entry.photo_rows.len() - 1 { 5.5mm } else { photo-gap },
      breakable: false,
      align(center, stack(dir: ltr, spacing: photo-gap, ..row.map(reserve-photo-frame))),
    )
  }
}

#let entry-separator = block(width: 100%, sticky: true, spacing: 6mm, align(
  center,
  stack(dir: ltr, spacing: 2mm, ..(circle(radius: 0.5mm, fill: colors.accent),) * 3),
))

#let has-photos(day) = day.entries.any(entry => entry.photo_rows.len() > 0)

// Starts a new page unless this one has `height` left.
#let require-space(height) = {
  block(height: height, above: 14mm, below: 0mm, breakable: false)
  v(-height)
}

#let typeset-days() = for day in book.days {
  require-space(if has-photos(day) { 95mm } else { 40mm })
  typeset-day-header(day)
  day.entries.map(typeset-entry).join(entry-separator)
}

#let typeset-back-cover() = page(fill: colors.hero, {
  set align(center)
  v(1fr)
  image("mark.svg", width: 28mm)
  title-text("Bo Camiño", size: 16pt, fill: white)
  v(1fr)
  set par(spacing: 0.8em)
  par(small-text(book.labels.colophon, fill: colors.on-hero-muted))
  if book.map != none {
    par(small-text(book.labels.map + ": " + book.map.credits, size: 6pt, fill: colors.on-hero-muted))
  }
})

#typeset-cover()

// The page number is on the outer edge.
#set page(footer: context {
  let number = small-text(counter(page).display(), weight: "semibold", fill: colors.accent)
  let title = small-text(book.title, size: 6.5pt)
  if calc.odd(here().page()) {
    grid(columns: (1fr, auto), align: right + bottom, gutter: 3mm, title, number)
  } else {
    grid(columns: (auto, 1fr), align: left + bottom, gutter: 3mm, number, title)
  }
})
#typeset-overview()
#pagebreak()
#typeset-days()

// In a double-sided print, only an even page is on the outside of the last sheet.
#set page(footer: none)
#pagebreak(to: "even", weak: true)
#typeset-back-cover()
