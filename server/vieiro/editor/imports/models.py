import datetime as dt
import uuid

from sqlalchemy import JSON, String
from sqlalchemy.orm import Mapped, mapped_column

from vieiro.content.corrections import JsonObject
from vieiro.database import Base
from vieiro.editor.imports.schemas import ImportStatus


class ImportJobRow(Base):
    """One upload. Its files stay in the media store until it is applied, fails or is deleted."""

    __tablename__ = "import_jobs"

    id: Mapped[uuid.UUID] = mapped_column(primary_key=True, default=uuid.uuid4)
    status: Mapped[ImportStatus] = mapped_column(String)
    file_names: Mapped[list[str]] = mapped_column(JSON)
    created_at: Mapped[dt.datetime]
    report: Mapped[JsonObject | None] = mapped_column(JSON)
    error: Mapped[str | None]

    @property
    def media_directory(self) -> str:
        return f"imports/{self.id}"

    def get_media_key(self, file_index: int) -> str:
        return f"{self.media_directory}/{file_index}"

    @property
    def progress_cache_key(self) -> str:
        return f"import-progress:{self.id}:{self.status}"
