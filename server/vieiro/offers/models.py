import datetime as dt

from sqlalchemy import JSON, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from vieiro.content.revisions import RevisedRow
from vieiro.schemas import LocalizedText


class OfferRow(RevisedRow):
    __tablename__ = "offers"

    resource_id: Mapped[str] = mapped_column(ForeignKey("resources.id"))
    title: Mapped[LocalizedText] = mapped_column(JSON)
    text: Mapped[LocalizedText] = mapped_column(JSON)
    valid_from: Mapped[dt.date]
    valid_to: Mapped[dt.date] = mapped_column(index=True)
