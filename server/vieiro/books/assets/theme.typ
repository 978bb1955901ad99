// The light palette of the app, and the book's text styles.
#let colors = (
  paper: rgb("#F6F3EB"),
  text: rgb("#20262B"),
  muted: rgb("#566168"),
  border: rgb("#DDD7C7"),
  accent: rgb("#00707A"),
  accent-soft: rgb("#DCEBE8"),
  hero: rgb("#00565E"),
  on-hero-muted: rgb("#A9F0E6"),
  highlight: rgb("#F5C518"),
  land: rgb("#EFEBDD"),
  sea: rgb("#C9E1E8"),
)

// Typst looks for any other character in the remaining fonts.
#let fallback-fonts = ("Noto Sans", "Noto Emoji", "Noto Sans CJK JP")
#let body-fonts = ("Literata", ..fallback-fonts)

#let title-text = text.with(font: ("Comfortaa", ..fallback-fonts), weight: "bold")
#let small-text = text.with(font: fallback-fonts, size: 7.5pt, fill: colors.muted)
#let label-text(body, fill: colors.accent) = small-text(
  upper(body),
  fill: fill,
  weight: "semibold",
  tracking: 0.08em,
)
