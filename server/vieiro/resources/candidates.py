"""A stored record, prepared for matching and merging."""

import datetime as dt
import re
from dataclasses import dataclass

from vieiro.content.vocabulary import ResourceCategory
from vieiro.resources.categories import CARE_CATEGORIES, RESOURCE_TYPES
from vieiro.resources.schemas import Authority, ResourceFields
from vieiro.resources.text import PARTICLES, fold_text

_GENERIC_WORDS = PARTICLES | frozenset(
    [
        "albergue", "alberge", "albergues", "hostel", "peregrinos", "peregrino", "turistico",
        "turisticos", "publico", "privado", "municipal", "xunta", "hotel", "hostal", "pension",
        "hospedaje", "hospedaxe", "apartamento", "apartamentos", "camping", "rural", "turismo",
        "casa", "pr", "p", "h", "restaurante", "restaurant", "bar", "cafe", "cafeteria", "meson",
        "panaderia", "supermercado", "supermercados", "centro", "saude", "salud", "consultorio",
        "pac", "punto", "atencion", "continuada", "farmacia", "estacion", "d", "hospederia",
        "hospedaria", "nacional",
    ]
)  # fmt: skip


@dataclass(slots=True, eq=False)
class Candidate:
    dataset_id: str
    key: str
    source_ids: list[str]
    authority: Authority
    date: dt.date
    fields: ResourceFields
    external_ids: list[str]
    fixed_id: str | None
    resource_id: str | None


def get_match_group(category: ResourceCategory) -> str:
    """Records can describe the same place only when their categories have the same group."""
    resource_type = RESOURCE_TYPES[category]
    if resource_type in ("hostel", "lodging"):
        return "accommodation"
    if resource_type in ("food", "attraction"):
        return resource_type
    return "care" if category in CARE_CATEGORIES else category


def build_match_name(name: str) -> str:
    """Reduce `name` to its distinctive words: "Albergue Casa do Sol" becomes "sol"."""
    words = re.findall(r"\d+|[^\W\d]+", fold_text(name))
    return " ".join([word for word in words if word not in _GENERIC_WORDS] or words)
