"""Walks the committed OpenAPI file, so that a new operation is covered without a new test."""

import json
import re
import uuid
from pathlib import Path

from vieiro.app import create_api

OPENAPI_PATH = Path(__file__).parents[2] / "openapi.json"

PUBLIC_OPERATIONS = {
    "GET /health",
    "POST /auth/login",
    "POST /auth/register",
    "POST /auth/verify",
    "POST /auth/forgot-password",
    "POST /auth/reset-password",
    "POST /auth/refresh",
    "POST /auth/logout",
    "GET /content/version",
    "GET /content/package",
    "GET /content/routes",
    "GET /content/routes/{routeId}",
    "GET /content/stages/{stageId}/resources",
    "GET /content/resources",
    "GET /content/resources/{resourceId}",
    "GET /content/events",
    "GET /events",
    "GET /offers",
    "GET /weather",
    "POST /survey",
    "POST /feedback",
    "GET /app-version",
    "GET /media/content/{name}",
}


def list_operations(document):
    return {
        f"{method.upper()} {path}" for path, item in document["paths"].items() for method in item
    }


OPERATIONS = list_operations(json.loads(OPENAPI_PATH.read_text(encoding="utf-8")))
EDITOR_OPERATIONS = {operation for operation in OPERATIONS if " /editor/" in operation}


def request_status_codes(client, operations, headers=None):
    status_codes = {}
    for operation in operations:
        method, path = operation.split()
        url = re.sub(r"\{\w+\}", str(uuid.UUID(int=1)), path)
        status_codes[operation] = client.request(method, url, headers=headers).status_code
    return status_codes


def test_the_openapi_file_lists_every_operation_of_the_server():
    assert list_operations(create_api().openapi()) == OPERATIONS


def test_every_editor_operation_refuses_an_anonymous_user(client):
    status_codes = request_status_codes(client, EDITOR_OPERATIONS)
    assert set(status_codes.values()) == {401}, status_codes


def test_every_editor_operation_refuses_a_pilgrim(client, pilgrim):
    status_codes = request_status_codes(client, EDITOR_OPERATIONS, pilgrim.headers)
    assert set(status_codes.values()) == {403}, status_codes


def test_no_editor_operation_refuses_an_editor(client, editor):
    status_codes = request_status_codes(client, EDITOR_OPERATIONS, editor.headers)
    assert set(status_codes.values()) <= {200, 404, 422}, status_codes


def test_every_operation_that_is_not_listed_as_public_refuses_an_anonymous_user(client):
    status_codes = request_status_codes(client, OPERATIONS - PUBLIC_OPERATIONS)
    assert {operation: code for operation, code in status_codes.items() if code != 401} == {}


def test_the_public_list_names_only_existing_operations():
    assert set() == PUBLIC_OPERATIONS - OPERATIONS
