import pytest

from ngwee.settings import SettingsError, build_flask_config, load_settings

ENVIRONMENT = {
    "DATABASE_URL": "postgres://ngwee:password@database.example.org/ngwee",
    "REDIS_URL": "redis://redis.example.org",
    "SECRET_KEY": "x" * 32,
    "PUBLIC_URL": "https://rates.example.org/",
    "MAIL_SERVER": "mail.example.org",
    "MAIL_DEFAULT_SENDER": "ngwee@example.org",
}


@pytest.mark.parametrize("name", ENVIRONMENT)
def test_production_refuses_to_start_without_a_setting(name):
    with pytest.raises(SettingsError, match=f"Missing environment variables: {name}"):
        load_settings(ENVIRONMENT | {name: ""})


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("SECRET_KEY", "short"),
        ("PUBLIC_URL", "http://rates.example.org"),
        ("DATABASE_URL", "sqlite:///ngwee.db"),
        ("DATABASE_URL", "not a URL"),
        ("MAIL_PORT", "smtp"),
        ("MAIL_SECURITY", "yes"),
    ],
)
def test_invalid_setting_is_named(name, value):
    with pytest.raises(SettingsError, match=name):
        build_flask_config(load_settings(ENVIRONMENT | {name: value}))


def test_production_cookie_is_secure_and_bound_to_the_host():
    config = build_flask_config(load_settings(ENVIRONMENT))

    assert config["SESSION_COOKIE_SECURE"]
    assert config["SESSION_COOKIE_NAME"].startswith("__Host-")


def test_settings_do_not_print_secrets():
    assert "password" not in repr(load_settings(ENVIRONMENT))
