from pydantic import Field

from vieiro.schemas import ApiModel


class UntranslatedCounts(ApiModel):
    """Records that lack a language. Past events and expired offers are not counted."""

    routes: int
    stages: int
    resources: int
    events: int
    offers: int


class EditorOverview(ApiModel):
    open_feedback_count: int
    unconfirmed_event_count: int = Field(description="Of the events in the next 60 days.")
    untranslated_counts: UntranslatedCounts
