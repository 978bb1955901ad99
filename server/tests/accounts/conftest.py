import re

import pytest


@pytest.fixture
def read_mails(services):
    def read_mails():
        services.task_queue.run_pending_tasks(services)
        return services.mailer.sent_mails

    return read_mails


@pytest.fixture
def request_code(client, read_mails):
    def request_code(path, email):
        assert client.post(path, json={"email": email}).status_code == 204
        return re.search(r"\d{6}", read_mails()[-1].body)[0]

    return request_code
