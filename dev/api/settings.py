"""The server's settings with development defaults."""

import secrets
from pathlib import Path

from vieiro.settings import REPOSITORY_DIRECTORY, Settings, StorageSettings


class DevSettings(StorageSettings):
    api_host: str = "127.0.0.1"
    api_port: int = 8000
    data_directory: Path = REPOSITORY_DIRECTORY / ".data"
    open_data_dir: Path | None = None
    secret_key: str | None = None


def read_generated_secret_key(data_directory: Path) -> str:
    """Generates the key on first use and keeps it, so that tokens survive a restart."""
    key_path = data_directory / "secret-key"
    if not key_path.exists():
        data_directory.mkdir(parents=True, exist_ok=True)
        key_path.touch(mode=0o600)
        key_path.write_text(secrets.token_hex(32))
    return key_path.read_text()


def load_server_settings() -> Settings:
    dev_settings = DevSettings()
    secret_key = dev_settings.secret_key or read_generated_secret_key(dev_settings.data_directory)
    return Settings(secret_key=secret_key)
