"""Closed sets of values in the content package. The clients translate each value."""

from typing import Literal

ResourceType = Literal["hostel", "food", "lodging", "attraction", "amenity", "health", "emergency"]

ResourceCategory = Literal[
    "public_hostel", "private_hostel",
    "hotel", "guesthouse", "rural_house", "apartment", "campsite",
    "restaurant", "cafe", "bar", "fast_food", "bakery",
    "church", "monastery", "castle", "bridge", "manor", "monument", "museum", "viewpoint",
    "archaeological_site", "nature",
    "water", "groceries", "cash_machine", "toilet", "laundry", "bicycle", "bus", "train",
    "post_office", "tourist_office", "outdoor_shop", "rest_area",
    "pharmacy", "health_centre", "hospital",
    "emergency_department", "out_of_hours", "defibrillator",
]  # fmt: skip

Facility = Literal[
    "dormitory", "toilets", "kitchen", "lounge", "laundry", "dryer", "wifi", "step_free",
    "heating", "lockers", "bicycle_storage", "meals", "terrace", "pets", "card_payment",
    "vegetarian", "pool",
]  # fmt: skip

HostelRule = Literal["no_reservations", "credential_required", "one_night", "arrival_priority"]

EmergencyService = Literal[
    "general", "ambulance", "forest_fire", "guardia_civil", "national_police", "local_police",
    "violence_against_women", "pilgrim_office",
]  # fmt: skip

Difficulty = Literal["low", "medium_low", "medium", "medium_high", "high"]
FigureSource = Literal["official", "measured", "estimated"]
TrackQuality = Literal["surveyed", "approximate"]
TravelMode = Literal["foot", "boat"]
EventKind = Literal["festival", "concert", "workshop", "other"]
