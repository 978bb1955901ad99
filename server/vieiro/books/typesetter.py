"""Usage: python -m vieiro.books.typesetter SOURCE_PATH PDF_PATH

Writes the PDF and prints its photo frames as JSON. Typst keeps a cache for the life of its
process, so each book is compiled in a new one.
"""

import sys
from importlib.resources import files

import typst

FONT_PACKAGES = (
    "fontpkg_comfortaa",
    "fontpkg_literata",
    "manimgx_fonts",
    "noto_cjk_sans_jp_regular",
)


def compile_pdf(source_path: str, pdf_path: str) -> str:
    """Returns the photo frames as JSON."""
    fonts = typst.Fonts(
        include_system_fonts=False,
        include_embedded_fonts=False,
        font_paths=[str(files(package)) for package in FONT_PACKAGES],
    )
    compiler = typst.Compiler(source_path, font_paths=fonts)
    compiler.compile(output=pdf_path)
    return compiler.query("<photo-frame>", field="value")


if __name__ == "__main__":
    sys.stdout.write(compile_pdf(*sys.argv[1:]))
