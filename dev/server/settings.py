"""The development server's environment variables and their defaults."""

import os
import secrets
from pathlib import Path

from dotenv import dotenv_values

ROOT_DIRECTORY = Path(__file__).parents[2]
DATA_DIRECTORY = ROOT_DIRECTORY / "dev" / ".data"

IN_PROCESS_SERVICES = {
    "CELERY": {"task_always_eager": True, "broker_url": "memory://localhost"},
    "SOCKETIO": {"async_mode": "threading"},
    "RATELIMIT_STORAGE_URI": "memory://",
}


def load_secret_key() -> str:
    """Return this checkout's signing key. It is kept so that sessions survive a restart."""
    key_path = DATA_DIRECTORY / "secret_key"
    if not key_path.exists():
        DATA_DIRECTORY.mkdir(exist_ok=True)
        key_path.write_text(secrets.token_hex(32))
    return key_path.read_text()


def read_environ() -> dict[str, str]:
    """Return the settings. The process environment overrides `.env`, which overrides defaults."""
    defaults = {
        "API_PORT": "8000",
        "PUBLIC_URL": "http://localhost:5173",
        "SECRET_KEY": load_secret_key(),
        "ORGANIZATION_NAME": "Millbrook Field Services",
        "ORGANIZATION_EMAIL_DOMAINS": "example.com",
        "ORGANIZATION_TIME_ZONE": os.environ.get("MACHINE_TIME_ZONE", "UTC"),
        "PHOTO_DIRECTORY": str(DATA_DIRECTORY / "photos"),
        # The app mounts no map without a token. The town basemap never sends it anywhere.
        "MAPBOX_TOKEN": "pk.development",
    }
    layers = (
        dotenv_values(ROOT_DIRECTORY / ".env.example"),
        dotenv_values(ROOT_DIRECTORY / ".env"),
        os.environ,
    )
    return defaults | {name: value for layer in layers for name, value in layer.items() if value}
