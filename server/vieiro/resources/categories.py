"""The type of each resource category."""

from vieiro.content.vocabulary import ResourceCategory, ResourceType

_CATEGORIES_BY_TYPE: dict[ResourceType, list[ResourceCategory]] = {
    "hostel": ["public_hostel", "private_hostel"],
    "lodging": ["hotel", "guesthouse", "rural_house", "apartment", "campsite"],
    "food": ["restaurant", "cafe", "bar", "fast_food", "bakery"],
    "attraction": [
        "church", "monastery", "castle", "bridge", "manor", "monument", "museum", "viewpoint",
        "archaeological_site", "nature",
    ],
    "amenity": [
        "water", "groceries", "cash_machine", "toilet", "laundry", "bicycle", "bus", "train",
        "post_office", "tourist_office", "outdoor_shop", "rest_area",
    ],
    "health": ["pharmacy", "health_centre", "hospital"],
    "emergency": ["emergency_department", "out_of_hours", "defibrillator"],
}  # fmt: skip

RESOURCE_TYPES: dict[ResourceCategory, ResourceType] = {
    category: resource_type
    for resource_type, categories in _CATEGORIES_BY_TYPE.items()
    for category in categories
}

CARE_CATEGORIES: frozenset[ResourceCategory] = frozenset(
    ["health_centre", "hospital", "emergency_department", "out_of_hours"]
)
