"""Groups the records that describe the same place."""

from collections import defaultdict
from collections.abc import Mapping, Sequence
from dataclasses import dataclass

from vieiro.resources.candidates import Candidate, get_match_group
from vieiro.resources.categories import RESOURCE_TYPES
from vieiro.resources.similarity import SimilarPair, find_similar_pairs

# A publisher can list one place twice, as OpenStreetMap does with a node and its building.
DOUBLE_ENTRY_RADIUS_M = 30


@dataclass(slots=True, eq=False)
class _Cluster:
    indexes: list[int]
    fixed_id: str | None
    # The identifier of this place in each dataset and at each publisher.
    identifiers: dict[str, str]

    def has_conflicting_identifier(self, other: "_Cluster") -> bool:
        return any(
            self.identifiers.get(key, value) != value for key, value in other.identifiers.items()
        )


def match_candidates(
    candidates: Sequence[Candidate], links: Mapping[str, str]
) -> list[list[Candidate]]:
    """Partition `candidates` by place. `links` maps an external id to an equivalent one."""
    candidates_by_group: defaultdict[str, list[Candidate]] = defaultdict(list)
    for candidate in candidates:
        candidates_by_group[get_match_group(candidate.fields.category)].append(candidate)
    return [
        cluster
        for group, members in candidates_by_group.items()
        for cluster in _match_group(group, members, links)
    ]


def _match_group(
    group: str, candidates: list[Candidate], links: Mapping[str, str]
) -> list[list[Candidate]]:
    clusters = [_create_cluster(index, candidate) for index, candidate in enumerate(candidates)]

    first_indexes: dict[str, int] = {}
    for index, candidate in enumerate(candidates):
        for external_id in candidate.external_ids:
            first_index = first_indexes.setdefault(links.get(external_id, external_id), index)
            _join_clusters(clusters, first_index, index)

    for pair in sorted(find_similar_pairs(group, candidates)):
        first, second = clusters[pair.first_index], clusters[pair.second_index]
        if not first.has_conflicting_identifier(second) or _is_double_entry(candidates, pair):
            _join_clusters(clusters, pair.first_index, pair.second_index)

    return [
        [candidates[index] for index in sorted(cluster.indexes)]
        for cluster in dict.fromkeys(clusters)
    ]


def _create_cluster(index: int, candidate: Candidate) -> _Cluster:
    identifiers = {item.partition(":")[0]: item for item in candidate.external_ids}
    identifiers[f"dataset {candidate.dataset_id}"] = candidate.key
    return _Cluster([index], candidate.fixed_id, identifiers)


def _is_double_entry(candidates: list[Candidate], pair: SimilarPair) -> bool:
    first, second = candidates[pair.first_index], candidates[pair.second_index]
    return (
        pair.has_equal_names
        and pair.distance_m <= DOUBLE_ENTRY_RADIUS_M
        and RESOURCE_TYPES[first.fields.category] == RESOURCE_TYPES[second.fields.category]
        and first.fields.official == second.fields.official
    )


def _join_clusters(clusters: list[_Cluster], first_index: int, second_index: int) -> None:
    """Join two records' clusters, unless each has its own fixed resource id."""
    target, other = clusters[first_index], clusters[second_index]
    if target is other or (target.fixed_id and other.fixed_id):
        return
    target.indexes += other.indexes
    target.fixed_id = target.fixed_id or other.fixed_id
    target.identifiers = other.identifiers | target.identifiers
    for index in other.indexes:
        clusters[index] = target
