import pytest
from typer.testing import CliRunner

from vieiro.cli import app as cli

pytestmark = pytest.mark.usefixtures("cli_environment")


def create_editor(email, password):
    return CliRunner().invoke(cli, ["create-editor", email], input=f"{password}\n{password}\n")


@pytest.mark.parametrize("email", ["new@example.com", "uxia@example.com"])
def test_new_or_existing_account_signs_in_as_an_editor(client, pilgrim, email):
    create_editor(email, "editor-password")
    response = client.post("/auth/login", json={"email": email, "password": "editor-password"})
    assert response.json()["account"]["role"] == "editor"


def test_short_password_is_refused():
    result = create_editor("new@example.com", "short")
    assert result.exit_code == 1
    assert "password: String should have at least 8 characters" in result.output
