"""One published version, and the sections of it that clients fetch without the package."""

import threading
from collections.abc import Callable, Mapping, Sequence
from functools import cached_property

from vieiro.content.archive import compress_package, decompress_package, index_resources
from vieiro.content.schemas import ContentPackage, ContentVersion, Resource
from vieiro.errors import NotFoundError

# The lists of a ContentPackage that a section fills, by field name.
SectionLists = Mapping[str, Sequence[object]]


class PublishedContent:
    """Each section is a gzipped ContentPackage whose other lists are empty."""

    def __init__(self, version: ContentVersion, archive: bytes) -> None:
        self.version = version
        self.archive = archive
        self.version_json = version.model_dump_json(by_alias=True).encode()
        self._sections: dict[str, bytes] = {}
        self._lock = threading.Lock()

    @cached_property
    def package(self) -> ContentPackage:
        return decompress_package(self.archive)

    @cached_property
    def resources_by_id(self) -> dict[str, Resource]:
        return index_resources(self.package.resources)

    def get_routes_section(self) -> bytes:
        return self._get_whole_lists(
            "routes", "sources", "municipalities", "emergency_numbers", "public_holidays"
        )

    def get_resources_section(self) -> bytes:
        return self._get_whole_lists("resources")

    def get_events_section(self) -> bytes:
        return self._get_whole_lists("events")

    def get_route_stages_section(self, route_id: str) -> bytes:
        return self._get_section(f"route:{route_id}", lambda: self._select_route_stages(route_id))

    def get_stage_resources_section(self, stage_id: str) -> bytes:
        return self._get_section(f"stage:{stage_id}", lambda: self._select_resources(stage_id))

    def get_resource_section(self, resource_id: str) -> bytes:
        if resource_id not in self.resources_by_id:
            raise NotFoundError(f"Resource {resource_id!r} is not published")
        return self._compress_section({"resources": [self.resources_by_id[resource_id]]})

    def _select_route_stages(self, route_id: str) -> SectionLists:
        stages = [stage for stage in self.package.stages if stage.route_id == route_id]
        if not stages:
            raise NotFoundError(f"Route {route_id!r} is not published")
        stage_ids = {stage.id for stage in stages}
        photos = [photo for photo in self.package.stage_photos if photo.stage_id in stage_ids]
        return {"stages": stages, "stage_photos": photos}

    def _select_resources(self, stage_id: str) -> SectionLists:
        if all(stage.id != stage_id for stage in self.package.stages):
            raise NotFoundError(f"Stage {stage_id!r} is not published")
        resources = [
            resource
            for resource in self.package.resources
            if any(placement.stage_id == stage_id for placement in resource.placements)
        ]
        return {"resources": resources}

    def _get_whole_lists(self, *names: str) -> bytes:
        return self._get_section(
            ",".join(names), lambda: {name: getattr(self.package, name) for name in names}
        )

    def _get_section(self, key: str, select_lists: Callable[[], SectionLists]) -> bytes:
        if key not in self._sections:
            with self._lock:
                if key not in self._sections:
                    self._sections[key] = self._compress_section(select_lists())
        return self._sections[key]

    def _compress_section(self, lists: SectionLists) -> bytes:
        empty_lists: SectionLists = {
            name: [] for name, value in self.package if isinstance(value, list)
        }
        return compress_package(self.package.model_copy(update={**empty_lists, **lists}))
