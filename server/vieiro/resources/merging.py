"""Combines the records of one place, field by field."""

from collections.abc import Sequence
from typing import Any

from vieiro.resources.candidates import Candidate, build_match_name
from vieiro.resources.schemas import Authority, ResourceFields
from vieiro.resources.text import Speller

MAX_PHONE_COUNT = 3

# Registers know the facts; mappers know the door and the name on the sign.
_FACT_PRIORITY: list[Authority] = ["curated", "register", "secondary", "survey"]
_SIGHT_PRIORITY: list[Authority] = ["curated", "survey", "register", "secondary"]

# The fields of a tuple come from one record: the first that states the tuple's first field.
_FACT_FIELDS = [
    ("category",),
    ("description",),
    ("address",),
    ("website",),
    ("opening_hours",),
    ("schedule", "opening_hours"),
    ("season",),
    ("bed_count",),
    ("price_eur", "price_date"),
    ("rules",),
    ("official",),
    ("reported_closed", "closed_until"),
]
_SIGHT_FIELDS = [("name",), ("lat", "lng", "approximate_position")]
_UNION_FIELDS = ["phones", "facilities", "aliases"]


def sort_by_priority(
    candidates: Sequence[Candidate], priority: list[Authority] = _FACT_PRIORITY
) -> list[Candidate]:
    """Sort by authority, then newest first. An editor's list precedes the catalog."""
    return sorted(
        candidates,
        key=lambda item: (
            priority.index(item.authority),
            item.fixed_id is not None,
            -item.date.toordinal(),
        ),
    )


def merge_fields(candidates: Sequence[Candidate], speller: Speller) -> ResourceFields:
    """Return the merged fields of one place. `town` is the one that a record states, if any."""
    fact_records = [item.fields for item in sort_by_priority(candidates)]
    sight_records = [item.fields for item in sort_by_priority(candidates, _SIGHT_PRIORITY)]
    values = _select_values(fact_records, [*_FACT_FIELDS, ("town",)])
    values |= _select_values(sight_records, _SIGHT_FIELDS)
    for field_name in _UNION_FIELDS:
        items = [item for record in fact_records for item in getattr(record, field_name) or []]
        values[field_name] = list(dict.fromkeys(items)) or None

    merged = ResourceFields.model_validate(values)
    merged.phones = merged.phones and merged.phones[:MAX_PHONE_COUNT]
    merged.name = merged.name and {
        language: speller.respell_text(text) for language, text in merged.name.items()
    }
    merged.address = merged.address and speller.respell_text(merged.address)
    merged.town = merged.town and speller.respell_text(merged.town)
    merged.aliases = _list_aliases(merged, sight_records, speller) or None
    return merged


def _select_values(
    records: list[ResourceFields], field_groups: list[tuple[str, ...]]
) -> dict[str, Any]:
    values: dict[str, Any] = {}
    for field_names in field_groups:
        for record in records:
            if getattr(record, field_names[0]) is not None:
                values.update((name, getattr(record, name)) for name in field_names)
                break
    return values


def _list_aliases(
    merged: ResourceFields, records: list[ResourceFields], speller: Speller
) -> list[str]:
    """Return the other names that add a word by which the place can be searched."""
    if len(records) == 1:
        return merged.aliases or []
    known_words = set(build_match_name(merged.signposted_name).split())
    aliases = []
    for name in [*(merged.aliases or []), *(record.signposted_name for record in records)]:
        words = set(build_match_name(name).split())
        if not words <= known_words:
            aliases.append(speller.respell_text(name))
            known_words |= words
    return aliases
