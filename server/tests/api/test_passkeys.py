import pytest
from sqlalchemy import update

from tests.support.authenticator import USER_PRESENT, Authenticator
from tests.support.responses import read_body, read_error
from zebulab.models.accounts import User

ASSERT_PATH = "/auth/passkey/assert"
REGISTER_PATH = "/auth/passkey/register"
FINGERPRINT = ":".join(["FB"] * 32)
ANDROID_ORIGIN = "android:apk-key-hash:" + "-_v7" * 10 + "-_s"
REFUSED = (400, "passkey_refused")
EXPIRED = (400, "challenge_expired")


def create_authenticator(user):
    authenticator = Authenticator()
    read_body(authenticator.register_passkey(user))
    return authenticator


@pytest.fixture
def authenticator(client):
    return create_authenticator(client)


def test_passkey_signs_in_its_owner(anonymous, client, authenticator):
    assert read_body(authenticator.sign_in(anonymous))["user"]["id"] == client.user["id"]


def test_list_shows_provider_and_last_use(anonymous, client, authenticator):
    read_body(authenticator.sign_in(anonymous))

    [passkey] = client.list_items("/me/passkeys")
    assert passkey["name"] == "Apple Passwords"
    assert passkey["lastUsedAt"] is not None


def test_list_omits_passkeys_of_other_users(other_client, authenticator):
    assert other_client.list_items("/me/passkeys") == []


def test_replayed_assertion_is_refused(anonymous, authenticator):
    body = authenticator.build_assertion(anonymous)
    read_body(anonymous.post(ASSERT_PATH, body))

    assert read_error(anonymous.post(ASSERT_PATH, body)) == EXPIRED


def test_assertion_for_another_challenge_is_refused(anonymous, authenticator):
    body = authenticator.build_assertion(anonymous)
    body["challengeId"] = authenticator.build_assertion(anonymous)["challengeId"]

    assert read_error(anonymous.post(ASSERT_PATH, body)) == REFUSED


def test_failed_verification_consumes_the_challenge(anonymous, authenticator):
    body = authenticator.build_assertion(anonymous)
    anonymous.post(ASSERT_PATH, body | {"response": body["response"] | {"signature": "AAAA"}})

    assert read_error(anonymous.post(ASSERT_PATH, body)) == EXPIRED


def test_challenge_expires_after_five_minutes(anonymous, authenticator, clock):
    body = authenticator.build_assertion(anonymous)
    clock.advance(minutes=5)

    assert read_error(anonymous.post(ASSERT_PATH, body)) == EXPIRED


def test_challenges_are_rate_limited(anonymous, settings, monkeypatch):
    monkeypatch.setattr(settings, "passkey_challenges_per_caller", 2)

    statuses = [anonymous.post(f"{ASSERT_PATH}/options").status_code for _ in range(3)]
    assert statuses == [200, 200, 429]


def test_assertion_from_wrong_origin_is_refused(anonymous, authenticator):
    assert read_error(authenticator.sign_in(anonymous, origin="https://example.org")) == REFUSED


def test_registration_from_wrong_origin_is_refused(client):
    response = Authenticator().register_passkey(client, origin="https://example.org")

    assert read_error(response) == REFUSED


def test_configured_android_origin_is_accepted(anonymous, authenticator, settings, monkeypatch):
    monkeypatch.setattr(settings, "android_cert_fingerprints", [FINGERPRINT])

    assert authenticator.sign_in(anonymous, origin=ANDROID_ORIGIN).status_code == 200


def test_assertion_without_user_verification_is_refused(anonymous, authenticator):
    assert read_error(authenticator.sign_in(anonymous, flags=USER_PRESENT)) == REFUSED


@pytest.mark.parametrize("attribute", ["user_handle", "credential_id", "private_key"])
def test_assertion_with_credential_data_of_another_user_is_refused(
    anonymous, authenticator, other_client, attribute
):
    setattr(authenticator, attribute, getattr(create_authenticator(other_client), attribute))

    assert read_error(authenticator.sign_in(anonymous)) == REFUSED


def test_credential_of_another_user_cannot_be_registered(authenticator, other_client):
    assert read_error(authenticator.register_passkey(other_client)) == (409, "passkey_exists")


def test_deactivated_account_is_refused(anonymous, authenticator, database):
    database.execute(update(User).values(active=False))

    assert read_error(authenticator.sign_in(anonymous)) == (403, "account_deactivated")


def test_removed_passkey_is_refused(anonymous, client, authenticator):
    [passkey] = client.list_items("/me/passkeys")
    read_body(client.delete(f"/me/passkeys/{passkey['id']}"))

    assert read_error(authenticator.sign_in(anonymous)) == (400, "passkey_unknown")


@pytest.mark.parametrize("field", ["clientDataJSON", "attestationObject"])
@pytest.mark.parametrize("value", ["", "A", "AQ", "e30", "é"])
def test_malformed_registration_is_refused(client, field, value):
    body = Authenticator().build_registration(client)
    body["response"][field] = value

    assert read_error(client.post(REGISTER_PATH, body)) == REFUSED


def test_passkeys_are_unavailable_without_relying_party(client, settings, monkeypatch):
    monkeypatch.setattr(settings, "passkey_rp_id", None)

    assert client.get_json("/auth/passkey") == {"isAvailable": False}
    for path in (ASSERT_PATH, REGISTER_PATH):
        assert read_error(client.post(f"{path}/options")) == (404, "passkeys_unavailable")


def test_apple_association_names_the_app(anonymous, settings, monkeypatch):
    monkeypatch.setattr(settings, "apple_team_id", "ABCDE12345")

    association = anonymous.get_json("/.well-known/apple-app-site-association")
    assert association == {"webcredentials": {"apps": ["ABCDE12345.com.zebulab.app"]}}


def test_asset_links_name_the_signing_certificate(anonymous, settings, monkeypatch):
    monkeypatch.setattr(settings, "android_cert_fingerprints", [FINGERPRINT.lower()])

    [statement] = anonymous.get_json("/.well-known/assetlinks.json")
    assert statement["target"] == {
        "namespace": "android_app",
        "package_name": "com.zebulab.app",
        "sha256_cert_fingerprints": [FINGERPRINT],
    }
