"""Lets a search for any spelling of a town find the resources in it."""

from collections.abc import Iterable, Sequence

from vieiro.content.schemas import Resource, Village
from vieiro.resources.text import fold_text


def add_town_aliases(resources: Sequence[Resource], villages: Iterable[Village]) -> None:
    """Append to each resource's aliases the other spellings of its town."""
    spellings_by_name: dict[str, list[str]] = {}
    for village in villages:
        if village.aliases:
            spellings = [village.name, *village.aliases]
            spellings_by_name |= {fold_text(spelling): spellings for spelling in spellings}
    for resource in resources:
        town = fold_text(resource.town or "")
        aliases = [name for name in spellings_by_name.get(town, []) if fold_text(name) not in town]
        if aliases:
            resource.aliases = [*(resource.aliases or []), *aliases]
