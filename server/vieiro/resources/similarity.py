"""Finds the pairs of records whose names and positions suggest one place."""

from collections.abc import Callable, Iterator, Sequence
from typing import NamedTuple

import numpy as np
import shapely
from numpy.typing import NDArray
from rapidfuzz import fuzz, process

from vieiro.geo.distance import FloatArray, build_planar_points
from vieiro.resources.candidates import Candidate, build_match_name

MIN_NAME_SCORE = 86
MIN_SAME_PHONE_NAME_SCORE = 75
# At the same door, a name that shares a long fragment with the other is enough.
MIN_FRAGMENT_SCORE = 80
MIN_FRAGMENT_LENGTH = 5
SAME_DOOR_RADIUS_M = 20


class MatchRadii(NamedTuple):
    """The greatest distance, in metres, at which each kind of evidence makes a match."""

    equal_name_m: float = 60
    contained_name_m: float = 25
    same_phone_m: float = 25
    missing_name_m: float = 8
    # One owner often answers for several houses, so beyond same_phone_m the names must be alike.
    same_phone_and_name_m: float = 0


# Registers geocode an address, so their positions are often far from the door.
_RADII_BY_GROUP = {
    "accommodation": MatchRadii(1000, 120, 40, 15, 1500),
    "attraction": MatchRadii(400, 150),
    "care": MatchRadii(1500, 300, 0, 60),
    "pharmacy": MatchRadii(350, 60, 350, 350),
    "train": MatchRadii(1000, 500, 0, 300),
    "water": MatchRadii(missing_name_m=15),
    "bus": MatchRadii(missing_name_m=5),
}
_PUBLIC_HOSTEL_RADIUS_M = 150
_QUERY_BATCH_SIZE = 500


class SimilarPair(NamedTuple):
    """Sorts with the strongest evidence first."""

    rank: int
    distance_m: float
    first_index: int
    second_index: int

    @property
    def has_equal_names(self) -> bool:
        return self.rank == 0


class _Columns(NamedTuple):
    """One array item per record."""

    names: NDArray[np.object_]
    name_lengths: NDArray[np.int64]
    phones: NDArray[np.object_]
    is_public_hostel: NDArray[np.bool_]

    def select_rows(self, indexes: NDArray[np.int64]) -> "_Columns":
        return _Columns._make(column[indexes] for column in self)


def find_similar_pairs(group: str, candidates: Sequence[Candidate]) -> Iterator[SimilarPair]:
    """Yield pairs of indexes into `candidates`, which all belong to match group `group`."""
    radii = _RADII_BY_GROUP.get(group, MatchRadii())
    fields = [candidate.fields for candidate in candidates]
    names = [build_match_name(item.signposted_name) for item in fields]
    columns = _Columns(
        np.array(names, dtype=object),
        np.array([len(name) for name in names]),
        np.array([item.phones[0] if item.phones else "" for item in fields], dtype=object),
        np.array([item.category == "public_hostel" for item in fields]),
    )
    points = build_planar_points([(item.lat, item.lng) for item in fields])
    positions = shapely.get_coordinates(points)
    tree = shapely.STRtree(points)

    for start in range(0, len(points), _QUERY_BATCH_SIZE):
        batch = points[start : start + _QUERY_BATCH_SIZE]
        first, second = tree.query(batch, "dwithin", distance=max(radii))
        first += start
        first, second = first[first < second], second[first < second]
        distances_m = np.hypot(*(positions[first] - positions[second]).T)
        ranks = _rank_pairs(
            columns.select_rows(first), columns.select_rows(second), distances_m, radii
        )
        is_match = ranks >= 0
        values = [array[is_match].tolist() for array in (ranks, distances_m, first, second)]
        yield from map(SimilarPair, *values)


def _rank_pairs(
    first: _Columns, second: _Columns, distances_m: FloatArray, radii: MatchRadii
) -> NDArray[np.int64]:
    """Return the index of each pair's strongest evidence, or -1 where it has none."""
    shorter_lengths = np.minimum(first.name_lengths, second.name_lengths)

    def score_names(
        scorer: Callable[..., float], radius_m: float, is_eligible: NDArray[np.bool_] | bool = True
    ) -> FloatArray:
        is_scored = (distances_m <= radius_m) & (shorter_lengths > 0) & is_eligible
        scores = np.zeros(len(distances_m))
        scores[is_scored] = process.cpdist(
            first.names[is_scored], second.names[is_scored], scorer=scorer
        )
        return scores

    has_same_phone = (first.phones == second.phones) & (first.phones != "")
    evidence = [
        (first.names == second.names) & (shorter_lengths > 0) & (distances_m <= radii.equal_name_m),
        score_names(fuzz.ratio, radii.equal_name_m / 2) >= MIN_NAME_SCORE,
        score_names(fuzz.token_set_ratio, radii.contained_name_m) >= MIN_NAME_SCORE,
        (score_names(fuzz.partial_ratio, SAME_DOOR_RADIUS_M) >= MIN_FRAGMENT_SCORE)
        & (shorter_lengths >= MIN_FRAGMENT_LENGTH),
        has_same_phone & (distances_m < radii.same_phone_m),
        score_names(fuzz.token_set_ratio, radii.same_phone_and_name_m, has_same_phone)
        >= MIN_SAME_PHONE_NAME_SCORE,
        first.is_public_hostel & second.is_public_hostel & (distances_m <= _PUBLIC_HOSTEL_RADIUS_M),
        (shorter_lengths == 0) & (distances_m <= radii.missing_name_m),
    ]
    return np.select(evidence, list(range(len(evidence))), default=-1)
