import pytest

from daymark.config import ConfigurationError, read_config


@pytest.fixture
def production_environ(environ):
    return environ | {
        "REDIS_URL": "redis://127.0.0.1:6379",
        "SMTP_HOST": "127.0.0.1",
        "MAIL_SENDER": "daymark@example.com",
    }


@pytest.mark.parametrize(
    "name", ["SECRET_KEY", "DATABASE_URL", "ORGANIZATION_TIME_ZONE", "REDIS_URL", "SMTP_HOST"]
)
def test_missing_setting_is_named(production_environ, name):
    del production_environ[name]

    with pytest.raises(ConfigurationError, match=name):
        read_config(production_environ)


@pytest.mark.parametrize(
    ("name", "value"),
    [("SECRET_KEY", "short"), ("ORGANIZATION_TIME_ZONE", "Mars/Base"), ("MAPBOX_TOKEN", "sk.a")],
)
def test_invalid_setting_is_named(production_environ, name, value):
    with pytest.raises(ConfigurationError, match=name):
        read_config(production_environ | {name: value})


def test_mail_uses_starttls_by_default(production_environ):
    assert read_config(production_environ)["MAIL_USE_TLS"] is True
