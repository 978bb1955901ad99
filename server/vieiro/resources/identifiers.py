"""Gives each place an id that survives later imports."""

import base64
import hashlib
from collections.abc import Collection, Mapping, Sequence

from vieiro.resources.candidates import Candidate
from vieiro.resources.merging import sort_by_priority

MIN_ID_LENGTH = 6


def assign_resource_ids(
    clusters: Sequence[list[Candidate]], stored_ids: Collection[str], retired_ids: Mapping[str, str]
) -> dict[str, list[Candidate]]:
    """Key each cluster by its fixed id, else an id that its records had, else a new id.

    `retired_ids` maps the external ids of retired records to their resource ids, for a record that
    replaces one under another key, as a renamed health centre does.
    """
    clusters_by_id: dict[str, list[Candidate]] = {}
    remaining_clusters = []
    for cluster in clusters:
        if fixed_id := next((item.fixed_id for item in cluster if item.fixed_id), None):
            clusters_by_id[fixed_id] = cluster
        else:
            remaining_clusters.append(sort_by_priority(cluster))

    new_clusters = []
    for cluster in remaining_clusters:
        previous_ids = [item.resource_id for item in cluster if item.resource_id]
        if resource_id := next((item for item in previous_ids if item not in clusters_by_id), None):
            clusters_by_id[resource_id] = cluster
        else:
            new_clusters.append(cluster)

    used_ids = {*stored_ids, *clusters_by_id}
    for cluster in new_clusters:
        external_ids = [external_id for item in cluster for external_id in item.external_ids]
        previous_ids = [retired_ids[item] for item in external_ids if item in retired_ids]
        resource_id = next((item for item in previous_ids if item not in clusters_by_id), None)
        if resource_id is None:
            seed = f"{cluster[0].dataset_id}:{cluster[0].key}"
            resource_id = generate_resource_id(seed, used_ids)
        used_ids.add(resource_id)
        clusters_by_id[resource_id] = cluster
    return clusters_by_id


def generate_resource_id(seed: str, used_ids: Collection[str]) -> str:
    """Return the shortest unused prefix of the hash of `seed`, so a rebuilt database agrees."""
    digest = base64.b32encode(hashlib.sha256(seed.encode()).digest()).decode().lower()
    prefixes = (digest[:length] for length in range(MIN_ID_LENGTH, len(digest)))
    return next(prefix for prefix in prefixes if prefix not in used_ids)
