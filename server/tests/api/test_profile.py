import pytest

from tests.support.api_clients import ApiClient
from tests.support.code_sign_in import verify_email
from tests.support.responses import read_body, read_invalid_paths


@pytest.fixture
def other_device(client, http, mailbox):
    return ApiClient(http, read_body(verify_email(http, mailbox, client.user["email"]))["session"])


def test_update_name_saves_it_trimmed(client):
    read_body(client.put("/me", {"displayName": " Marta Ruiz "}))

    assert client.get_json("/me")["displayName"] == "Marta Ruiz"


def test_update_name_with_blank_text_is_422(client):
    assert read_invalid_paths(client.put("/me", {"displayName": " "})) == ["displayName"]


def test_sign_out_others_revokes_only_the_other_sessions_of_the_user(client, other_device, lab):
    read_body(client.post("/me/signout-others"))

    status_codes = [caller.get("/me").status_code for caller in (client, other_device, lab)]
    assert status_codes == [200, 401, 200]
