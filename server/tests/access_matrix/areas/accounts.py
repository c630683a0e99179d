from datetime import timedelta

from tests.access_matrix.rows import EVERYONE, LAB, OTHER_CLIENT, OWNER, SIGNED_IN, VETS, Row
from tests.support.clock import START_TIME
from zebulab.services.tokens import sign_token

EMAIL = "new.user@example.com"
SWITCHES = {"alertsEnabled": False, "emailsEnabled": False}


def build_registration(scenario):
    token = sign_token(
        scenario.factory.http.app.state.settings,
        audience="registration",
        subject=EMAIL,
        expires_at=START_TIME + timedelta(minutes=5),
    )
    return {"registrationToken": token, "displayName": "Ana Ruiz", "role": "client"}


ROWS = [
    Row("GET /health/live", {EVERYONE: 204}),
    Row("POST /auth/code/request", {EVERYONE: 204}, json={"email": EMAIL}),
    Row("POST /auth/code/verify", {EVERYONE: 400}, json={"email": EMAIL, "code": "000000"}),
    Row("POST /auth/register", {EVERYONE: 201}, json=build_registration),
    Row("POST /auth/signout", {SIGNED_IN: 204}),
    Row("GET /me", {SIGNED_IN: 200}),
    Row("PUT /me", {SIGNED_IN: 200}, json={"displayName": "Ana Ruiz"}),
    Row("POST /me/signout-others", {SIGNED_IN: 204}),
    # OWNER has an order in progress, and LAB is the only active lab account.
    Row("DELETE /me", {OTHER_CLIENT + VETS: 204, OWNER + LAB: 409}),
    Row("PUT /me/notification-settings", {SIGNED_IN: 200}, json=SWITCHES),
    Row("PUT /me/push-token", {SIGNED_IN: 204}, json={"pushToken": "device-1"}),
]
