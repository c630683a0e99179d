from tests.access_matrix.rows import EVERYONE, OWNER, SIGNED_IN, Row
from tests.support.authenticator import Authenticator
from tests.support.responses import read_body


def extend_scenario(scenario):
    scenario.ids["passkey"] = read_body(Authenticator().register_passkey(scenario.owner))["id"]


def build_owner_registration(scenario):
    return Authenticator().build_registration(scenario.owner)


def build_unregistered_assertion(scenario):
    return Authenticator().build_assertion(scenario.anonymous)


ROWS = [
    Row("GET /.well-known/apple-app-site-association", {EVERYONE: 200}),
    Row("GET /.well-known/assetlinks.json", {EVERYONE: 200}),
    Row("GET /auth/passkey", {EVERYONE: 200}),
    Row("POST /auth/passkey/register/options", {SIGNED_IN: 200}),
    Row("POST /auth/passkey/register", {SIGNED_IN: 400, OWNER: 201}, json=build_owner_registration),
    Row("POST /auth/passkey/assert/options", {EVERYONE: 200}),
    Row("POST /auth/passkey/assert", {EVERYONE: 400}, json=build_unregistered_assertion),
    Row("GET /me/passkeys", {SIGNED_IN: 200}),
    Row("DELETE /me/passkeys/{id}", {SIGNED_IN: 404, OWNER: 204}, id="passkey"),
]
