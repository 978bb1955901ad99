"""Finds the pairs of records whose names and positions suggest one place."""

from collections.abc import Iterator, Sequence
from typing import NamedTuple

import numpy as np
import shapely
from rapidfuzz import fuzz, process

from vieiro.geo.distance import build_planar_points
from vieiro.resources.candidates import Candidate, build_match_name

MIN_NAME_SCORE = 86


class MatchRadii(NamedTuple):
    """The greatest distance, in metres, at which each kind of evidence makes a match."""

    similar_name_m: float = 60
    contained_name_m: float = 25
    same_phone_m: float = 25
    missing_name_m: float = 8


# Registers geocode an address, so their positions are often far from the door.
_RADII_BY_GROUP = {
    "accommodation": MatchRadii(1000, 120, 40, 15),
    "attraction": MatchRadii(400, 150),
    "care": MatchRadii(1500, 300, 0, 60),
    "pharmacy": MatchRadii(150, 60, 1000, 100),
    "train": MatchRadii(1000, 500, 0, 300),
    "water": MatchRadii(missing_name_m=15),
    "bus": MatchRadii(missing_name_m=5),
}
_OFFICIAL_HOSTEL_RADIUS_M = 150


class SimilarPair(NamedTuple):
    """Sorts with the strongest evidence first."""

    rank: int
    distance_m: float
    first_index: int
    second_index: int
    has_equal_names: bool


def find_similar_pairs(group: str, candidates: Sequence[Candidate]) -> Iterator[SimilarPair]:
    """Yield pairs of indexes into `candidates`, which all belong to match group `group`."""
    radii = _RADII_BY_GROUP.get(group, MatchRadii())
    fields = [candidate.fields for candidate in candidates]
    points = build_planar_points([(item.lat, item.lng) for item in fields])
    positions = shapely.get_coordinates(points)
    tree = shapely.STRtree(points)
    names = np.array([build_match_name(item.signposted_name) for item in fields], dtype=object)
    phones = np.array([item.phones[0] if item.phones else "" for item in fields], dtype=object)
    is_official = np.array([item.category == "public_hostel" for item in fields])

    for indexes in np.array_split(np.arange(len(points)), len(points) // 500 + 1):
        query_indexes, second = tree.query(points[indexes], "dwithin", distance=max(radii))
        first = indexes[query_indexes]
        first, second = first[first < second], second[first < second]
        distances_m = np.hypot(*(positions[first] - positions[second]).T)
        has_names = (names[first] != "") & (names[second] != "")
        scores = process.cpdist(names[first], names[second], scorer=fuzz.ratio)
        is_close = distances_m <= radii.contained_name_m
        contained_scores = np.zeros(len(first))
        contained_scores[is_close] = process.cpdist(
            names[first[is_close]], names[second[is_close]], scorer=fuzz.token_set_ratio
        )
        has_same_phone = (phones[first] != "") & (phones[first] == phones[second])
        evidence = [
            has_names & (scores == 100) & (distances_m <= radii.similar_name_m),
            has_names & (scores >= MIN_NAME_SCORE) & (distances_m <= radii.similar_name_m / 2),
            has_names & (contained_scores >= MIN_NAME_SCORE),
            has_same_phone & (distances_m < radii.same_phone_m),
            is_official[first] & is_official[second] & (distances_m <= _OFFICIAL_HOSTEL_RADIUS_M),
            ~has_names & (distances_m <= radii.missing_name_m),
        ]
        ranks = np.select(evidence, list(range(len(evidence))), default=-1)
        for index in np.flatnonzero(ranks >= 0):
            yield SimilarPair(
                int(ranks[index]),
                float(distances_m[index]),
                int(first[index]),
                int(second[index]),
                has_equal_names=bool(ranks[index] == 0),
            )
