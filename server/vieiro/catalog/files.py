"""Reads one catalog file and reports a problem with its path and field."""

from collections.abc import Collection, Iterable
from pathlib import Path
from typing import TypeVar

import yaml
from pydantic import TypeAdapter, ValidationError

from vieiro.errors import InvalidInputError

T = TypeVar("T")

# The C parser is ten times faster, but PyYAML can be built without it.
SafeLoader = getattr(yaml, "CSafeLoader", yaml.SafeLoader)


class CatalogError(InvalidInputError):
    def __init__(self, path: Path, field: str, problem: str) -> None:
        super().__init__(": ".join(part for part in (str(path), field, problem) if part))


class UniqueKeyLoader(SafeLoader):  # type: ignore[misc, valid-type]
    """Refuses a repeated key, of which PyYAML would keep only the last value."""

    def construct_mapping(self, node: yaml.MappingNode, deep: bool = False) -> object:
        keys = set()
        for key_node, _ in node.value:
            if key_node.value in keys:
                line_number = key_node.start_mark.line + 1
                raise ValueError(f"line {line_number}: duplicate key {key_node.value}")
            keys.add(key_node.value)
        return super().construct_mapping(node, deep)


def load_yaml(path: Path) -> object:
    try:
        return yaml.load(path.read_bytes(), Loader=UniqueKeyLoader)
    except (OSError, TypeError, ValueError, yaml.YAMLError) as error:
        raise CatalogError(path, "", str(error)) from error


def validate_document(path: Path, document: object, schema: type[T], field_prefix: str = "") -> T:
    try:
        return TypeAdapter(schema).validate_python(document)
    except ValidationError as error:
        first_error = error.errors()[0]
        field = field_prefix + ".".join(str(part) for part in first_error["loc"])
        raise CatalogError(path, field, first_error["msg"]) from error


def read_file(path: Path, schema: type[T]) -> T:
    return validate_document(path, load_yaml(path), schema)


def read_optional_file(path: Path, schema: type[T]) -> T:
    """Treats a missing file as an empty mapping."""
    return validate_document(path, load_yaml(path) if path.exists() else {}, schema)


def list_files(directory: Path) -> list[Path]:
    if path := next(directory.rglob("*.yml"), None):
        raise CatalogError(path, "", "the extension must be .yaml")
    return sorted(directory.rglob("*.yaml"))


def require_known_ids(
    path: Path, field: str, ids: Iterable[str], known_ids: Collection[str]
) -> None:
    for identifier in ids:
        if identifier not in known_ids:
            raise CatalogError(path, field, f"unknown id {identifier}")
