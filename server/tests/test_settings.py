import pytest
from pydantic import ValidationError

from vieiro.services import create_services
from vieiro.settings import Settings

SECRET_KEY = "7c1f9a04be62d8357aa0c4e19b6f2d83"


@pytest.fixture(autouse=True)
def clear_environment(monkeypatch):
    for name in ["SECRET_KEY", "REDIS_URL", "CORS_ORIGINS"]:
        monkeypatch.delenv(name, raising=False)


def test_missing_secret_key_is_refused():
    with pytest.raises(ValidationError, match="secret_key"):
        Settings(_env_file=None)


@pytest.mark.parametrize(
    "secret_key", ["7c1f9a04be62", "a" * 64, "CHANGE-ME-to-a-long-random-string-0123456789"]
)
def test_weak_secret_key_is_refused_without_being_printed(secret_key):
    with pytest.raises(ValidationError, match="SECRET_KEY must be a random value") as error:
        Settings(_env_file=None, secret_key=secret_key)
    assert secret_key not in str(error.value)


def test_cors_origins_are_comma_separated(monkeypatch):
    monkeypatch.setenv("CORS_ORIGINS", "https://a.test/, https://b.test,")
    settings = Settings(_env_file=None, secret_key=SECRET_KEY)
    assert settings.cors_origins == ["https://a.test", "https://b.test"]


def test_production_services_need_redis():
    with pytest.raises(ValueError, match="REDIS_URL is required"):
        create_services(Settings(_env_file=None, secret_key=SECRET_KEY))
