from sqlalchemy.orm import Mapped, mapped_column

from vieiro.database import Base


class SourceTrackRow(Base):
    """One imported track file. Stages are cut from these when a package is published."""

    __tablename__ = "source_tracks"

    # The id that the catalog's track slices use.
    id: Mapped[str] = mapped_column(primary_key=True)
    # Little-endian float64 triples of latitude, longitude and elevation in metres.
    points: Mapped[bytes]
