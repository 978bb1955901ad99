import datetime as dt

from sqlalchemy import String
from sqlalchemy.orm import Mapped, mapped_column

from vieiro.app_versions.schemas import Platform
from vieiro.database import Base


class AppReleaseRow(Base):
    __tablename__ = "app_releases"

    platform: Mapped[Platform] = mapped_column(String, primary_key=True)
    version: Mapped[str]
    store_url: Mapped[str]
    updated_at: Mapped[dt.datetime]
