"""The failures of an import, from one row to the whole run."""

from vieiro.errors import InvalidInputError


class RowError(ValueError):
    """Rejects one row; the import continues."""


class FileError(ValueError):
    """The file being read is malformed; the import stops."""


class UnrecognisedFileError(FileError):
    """No importer wants the file. Inside a directory it is skipped."""


class ImportFailedError(InvalidInputError):
    code = "import_failed"

    def __init__(self, file_name: str, problem: str) -> None:
        super().__init__(f"{file_name}: {problem}")
