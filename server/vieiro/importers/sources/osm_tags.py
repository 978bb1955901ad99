"""The OpenStreetMap tags that serve a pilgrim."""

from vieiro.content.vocabulary import Facility, ResourceCategory

# An object with several of these tags takes the first category.
_TAGS_BY_CATEGORY: dict[ResourceCategory, str] = {
    "private_hostel": "tourism=hostel",
    "hotel": "tourism=hotel tourism=motel",
    "guesthouse": "tourism=guest_house",
    "campsite": "tourism=camp_site",
    "restaurant": "amenity=restaurant",
    "cafe": "amenity=cafe amenity=ice_cream",
    "bar": "amenity=bar amenity=pub amenity=biergarten",
    "fast_food": "amenity=fast_food",
    "bakery": "shop=bakery shop=pastry",
    "pharmacy": "amenity=pharmacy",
    "groceries": "shop=supermarket shop=convenience shop=greengrocer shop=deli shop=general "
    "amenity=marketplace",
    "water": "amenity=drinking_water",
    "cash_machine": "amenity=atm amenity=bank",
    "toilet": "amenity=toilets",
    "laundry": "shop=laundry",
    "bicycle": "shop=bicycle amenity=bicycle_repair_station",
    "bus": "amenity=bus_station highway=bus_stop",
    "train": "railway=station railway=halt",
    "post_office": "amenity=post_office",
    "tourist_office": "information=office",
    "outdoor_shop": "shop=outdoor shop=sports",
    "rest_area": "tourism=picnic_site",
    "museum": "tourism=museum",
    "viewpoint": "tourism=viewpoint",
    "monastery": "amenity=monastery historic=monastery",
    "church": "building=church building=chapel building=cathedral",
    "castle": "historic=castle",
    "manor": "historic=manor",
    "archaeological_site": "historic=archaeological_site",
    "monument": "historic=monument",
    "nature": "waterway=waterfall natural=beach",
}

CATEGORIES_BY_TAG: dict[tuple[str, str], ResourceCategory] = {
    (tag.partition("=")[0], tag.partition("=")[2]): category
    for category, tags in _TAGS_BY_CATEGORY.items()
    for tag in tags.split()
}

EXCLUDING_TAGS = [
    ("access", "private"),
    ("access", "no"),
    ("drinking_water", "no"),
    ("disused", "yes"),
    ("atm", "no"),
]

FACILITIES_BY_TAG: dict[tuple[str, str], Facility] = {
    ("internet_access", "wlan"): "wifi",
    ("wheelchair", "yes"): "step_free",
    ("kitchen", "yes"): "kitchen",
    ("washing_machine", "yes"): "laundry",
    ("dryer", "yes"): "dryer",
    ("outdoor_seating", "yes"): "terrace",
    ("dog", "yes"): "pets",
    ("payment:credit_cards", "yes"): "card_payment",
    ("diet:vegetarian", "yes"): "vegetarian",
    ("swimming_pool", "yes"): "pool",
}
