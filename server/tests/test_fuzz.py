"""Sends valid and invalid requests, generated from the OpenAPI document, to every operation.

FUZZ_EXAMPLE_COUNT sets the number of each kind per operation.
"""

import os
import uuid
from collections import Counter

import hypothesis
import pytest
import schemathesis
from schemathesis import GenerationMode

from tests.accounts.builders import create_signed_in_user
from tests.content.builders import build_festival
from tests.diary.builders import ENTRY_ID

EXAMPLE_COUNT = int(os.environ.get("FUZZ_EXAMPLE_COUNT", "3"))
# A generated id matches no row, so each request is also sent to an existing one.
EXISTING_IDS = {
    "/diary/": ENTRY_ID,
    "/editor/routes/": "coast",
    "/editor/stages/": "coast-1",
    "/editor/resources/": "cafe-alba",
    "/editor/events/": "apple-fair-2027",
}


@pytest.fixture
def published_guide(guide):
    guide.festivals = [build_festival()]
    guide.load_and_publish()


def generate_cases(operation, mode):
    cases = []

    @hypothesis.given(operation.as_strategy(generation_mode=mode))
    @hypothesis.settings(
        max_examples=EXAMPLE_COUNT,
        derandomize=True,
        deadline=None,
        phases=[hypothesis.Phase.generate],
        suppress_health_check=list(hypothesis.HealthCheck),
    )
    def collect_case(case):
        cases.append(case)

    collect_case()
    return cases


def list_cases(operation):
    """Hypothesis would search for seconds for an invalid value of a free-text path parameter."""
    modes = GenerationMode if operation.body or operation.query else [GenerationMode.POSITIVE]
    return [case for mode in modes for case in generate_cases(operation, mode)]


def list_path_parameters(case):
    return [case.path_parameters] + [
        {**case.path_parameters, "id": row_id}
        for prefix, row_id in EXISTING_IDS.items()
        if case.path.startswith(prefix + "{id}")
    ]


@pytest.mark.usefixtures("published_guide")
def test_no_generated_request_causes_a_server_error(app, services, settings):
    schema = schemathesis.openapi.from_asgi("/openapi.json", app)
    schema.config.generation.update(with_security_parameters=False)
    status_counts = Counter()
    for result in schema.get_all_operations():
        # New users and no counted attempts: an operation can delete its user or exhaust a limit.
        services.clock.advance(hours=1)
        users = [
            create_signed_in_user(services, settings, f"{uuid.uuid4()}@example.org", role)
            for role in ("pilgrim", "editor")
        ]
        for case in list_cases(result.ok()):
            for path_parameters in list_path_parameters(case):
                case.path_parameters = path_parameters
                for headers in [{}, *(user.headers for user in users)]:
                    status_code = case.call(headers=headers).status_code
                    assert status_code < 500, case
                    status_counts[status_code] += 1
    print(f"{status_counts.total()} requests: {dict(status_counts)}")
    assert {200, 201, 204, 401, 403, 404, 422} <= set(status_counts)
