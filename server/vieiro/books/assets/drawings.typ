#import "theme.typ": *

#let to-point((x, y)) = (x * 1mm, y * 1mm)

#let draw-line(points, stroke) = place(curve(
  stroke: stroke,
  curve.move(points.first()),
  ..points.slice(1).map(curve.line),
))

#let place-centered((x, y), body) = place(
  dx: x * 1mm - 25mm,
  dy: y * 1mm - 5mm,
  box(width: 50mm, height: 10mm, align(center + horizon, body)),
)

#let draw-map(map) = block(
  width: 100%,
  height: map.height_mm * 1mm,
  fill: colors.sea,
  radius: 3mm,
  clip: true,
  {
    for ring in map.land { place(polygon(fill: colors.land, ..ring.map(to-point))) }
    for border in map.borders { draw-line(border.map(to-point), 0.3pt + colors.border) }
    for line in map.lines {
      let shape = (cap: "round", join: "round")
      let dash = if line.is_dashed { (2pt, 3pt) }
      draw-line(line.points.map(to-point), (paint: white, thickness: 3.2pt, ..shape))
      draw-line(line.points.map(to-point), (paint: rgb(line.color), thickness: 1.7pt, dash: dash, ..shape))
    }
    for marker in map.markers {
      let is-start = marker.text == ""
      place-centered(marker.center, circle(
        radius: if is-start { 1.2mm } else { 2.1mm },
        fill: if is-start { colors.highlight } else { colors.hero },
        stroke: 0.7pt + if is-start { colors.text } else { white },
      ))
      place-centered(marker.center, small-text(marker.text, size: 6pt, weight: "bold", fill: white))
    }
    for label in map.labels {
      place-centered(label.center, small-text(label.text, size: 6.5pt, weight: "semibold", fill: colors.text))
    }
    place(bottom + left, dx: 4mm, dy: -4mm, box(
      width: map.scale_bar_mm * 1mm,
      inset: (bottom: 1.2mm),
      stroke: (bottom: 0.6pt + colors.muted),
      small-text(size: 6pt)[#map.scale_bar_km km],
    ))
  },
)

// The vertical span is at least 200 m, so that a flat stage looks flat.
#let draw-profile(elevations, color, width, height) = {
  let lowest = calc.min(..elevations)
  let span = calc.max(200, calc.max(..elevations) - lowest)
  let points = elevations
    .enumerate()
    .map(((index, elevation)) => (
      width * index / (elevations.len() - 1),
      height * 0.85 * (1 - (elevation - lowest) / span),
    ))
  box(width: width, height: height, {
    place(top + left, polygon(fill: color.lighten(82%), ..points, (width, height), (0mm, height)))
    place(top + left, box(width: width, draw-line(points, (paint: color, thickness: 0.8pt, join: "round"))))
  })
}
