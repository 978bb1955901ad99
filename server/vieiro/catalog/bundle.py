"""The content that ships inside the app, so that Emergency works before any download."""

from vieiro.catalog.reader import CATALOG_DIRECTORY
from vieiro.catalog.schemas import Catalog
from vieiro.content.schemas import EmergencyNumber, Resource, Source
from vieiro.resources.categories import CARE_CATEGORIES
from vieiro.schemas import ApiModel

BUNDLED_CONTENT_PATH = CATALOG_DIRECTORY.parents[1] / "mobile/src/assets/emergency.generated.json"


class BundledContent(ApiModel):
    emergency_numbers: list[EmergencyNumber]
    resources: list[Resource]
    sources: list[Source]


def serialize_bundled_content(catalog: Catalog) -> str:
    resources: list[Resource] = [
        resource for resource in catalog.resources if resource.category in CARE_CATEGORIES
    ]
    source_ids = {source_id for resource in resources for source_id in resource.source_ids}
    content = BundledContent(
        emergency_numbers=catalog.emergency_numbers,
        resources=resources,
        sources=[source for source in catalog.sources if source.id in source_ids],
    )
    return content.model_dump_json(by_alias=True, exclude_none=True) + "\n"
