import pytest

from fanfare.core.settings import ApiSettings, SettingsError, SmtpSettings, load_settings


@pytest.fixture(autouse=True)
def valid_environment(monkeypatch):
    monkeypatch.setenv("DATABASE_URL", "postgresql://primary:5432,standby:5432/fanfare")
    monkeypatch.setenv("JWT_SECRET", "s" * 32)
    monkeypatch.setenv("SMTP_HOST", "localhost")
    monkeypatch.setenv("MAIL_FROM", "Fanfare <fanfare@example.com>")


@pytest.mark.parametrize(
    ("settings_class", "variable", "value"),
    [
        (ApiSettings, "DATABASE_URL", "mysql://localhost/fanfare"),
        (ApiSettings, "DATABASE_URL", "postgresql://user:abc/def@localhost/fanfare"),
        (ApiSettings, "JWT_SECRET", ""),
        (ApiSettings, "JWT_SECRET", "s" * 31),
        (SmtpSettings, "SMTP_PORT", "70000"),
        (SmtpSettings, "SMTP_SECURITY", "ssl"),
        (SmtpSettings, "SMTP_USERNAME", "without-password"),
        (SmtpSettings, "MAIL_FROM", "fanfare"),
    ],
)
def test_names_invalid_variable(monkeypatch, settings_class, variable, value):
    monkeypatch.setenv(variable, value)

    with pytest.raises(SettingsError, match=variable):
        load_settings(settings_class)


def test_omits_value_from_error(monkeypatch):
    monkeypatch.setenv("JWT_SECRET", "short-secret")

    with pytest.raises(SettingsError) as error:
        load_settings(ApiSettings)

    assert "short-secret" not in str(error.value)


def test_uses_starttls_by_default():
    assert load_settings(SmtpSettings).smtp_security == "starttls"
