from sqlalchemy import select, update

from tests.support.responses import read_body, read_error
from zebulab.models.accounts import User

SESSION_EXPIRED = (401, "session_expired")


def test_get_profile_with_malformed_token_is_401(client):
    client.token = "not-a-token"

    assert read_error(client.get("/me")) == SESSION_EXPIRED


def test_get_profile_after_session_lifetime_is_401(client, clock, settings):
    clock.advance(days=settings.session_lifetime_days)

    assert read_error(client.get("/me")) == SESSION_EXPIRED


def test_get_profile_of_deactivated_user_is_401(lab, database):
    database.execute(update(User).values(active=False))

    assert read_error(lab.get("/me")) == SESSION_EXPIRED


def test_get_profile_is_not_cacheable(client):
    assert client.get("/me").headers["Cache-Control"] == "no-store"


def test_sign_out_revokes_the_token(client):
    read_body(client.post("/auth/signout"))

    assert read_error(client.get("/me")) == SESSION_EXPIRED


def test_sign_out_clears_the_push_token(client, database):
    database.execute(update(User).values(push_token="device-token"))

    read_body(client.post("/auth/signout"))

    assert database.fetch_value(select(User.push_token)) is None
