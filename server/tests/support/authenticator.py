"""A software WebAuthn authenticator. Like a synced passkey, its signature counter stays at 0."""

import json
import os
from hashlib import sha256

import cbor2
from cryptography.hazmat.primitives.asymmetric.ed25519 import Ed25519PrivateKey
from webauthn.helpers import bytes_to_base64url

from tests.support.responses import read_body

ORIGIN = "https://lab.example.com"
APPLE_AAGUID = bytes.fromhex("fbfc3007154e4ecc8c0b6e020557d7bd")
USER_PRESENT = 0x01
USER_VERIFIED = 0x04
HAS_CREDENTIAL_DATA = 0x40


def build_client_data(ceremony_type, public_key, origin):
    client_data = {"type": ceremony_type, "challenge": public_key["challenge"], "origin": origin}
    return json.dumps(client_data).encode()


def build_authenticator_data(rp_id, flags):
    return sha256(rp_id.encode()).digest() + bytes([flags]) + bytes(4)


class Authenticator:
    def __init__(self):
        self.credential_id = os.urandom(16)
        self.private_key = Ed25519PrivateKey.generate()
        self.user_handle = None

    def build_body(self, options, **response):
        return {
            "challengeId": options["challengeId"],
            "credentialId": bytes_to_base64url(self.credential_id),
            "response": {key: bytes_to_base64url(value) for key, value in response.items()},
        }

    def build_registration(self, caller, *, origin=ORIGIN):
        options = read_body(caller.post("/auth/passkey/register/options"))
        public_key = options["publicKey"]
        self.user_handle = public_key["user"]["id"]
        # COSE key: type OKP, algorithm EdDSA, curve Ed25519.
        cose_key = {1: 1, 3: -8, -1: 6, -2: self.private_key.public_key().public_bytes_raw()}
        flags = USER_PRESENT | USER_VERIFIED | HAS_CREDENTIAL_DATA
        data = (
            build_authenticator_data(public_key["rp"]["id"], flags)
            + APPLE_AAGUID
            + len(self.credential_id).to_bytes(2)
            + self.credential_id
            + cbor2.dumps(cose_key)
        )
        return self.build_body(
            options,
            clientDataJSON=build_client_data("webauthn.create", public_key, origin),
            attestationObject=cbor2.dumps({"fmt": "none", "attStmt": {}, "authData": data}),
        )

    def register_passkey(self, caller, **arguments):
        return caller.post("/auth/passkey/register", self.build_registration(caller, **arguments))

    def build_assertion(self, caller, *, origin=ORIGIN, flags=USER_PRESENT | USER_VERIFIED):
        options = read_body(caller.post("/auth/passkey/assert/options"))
        client_data = build_client_data("webauthn.get", options["publicKey"], origin)
        data = build_authenticator_data(options["publicKey"]["rpId"], flags)
        body = self.build_body(
            options,
            clientDataJSON=client_data,
            authenticatorData=data,
            signature=self.private_key.sign(data + sha256(client_data).digest()),
        )
        body["response"]["userHandle"] = self.user_handle
        return body

    def sign_in(self, caller, **arguments):
        return caller.post("/auth/passkey/assert", self.build_assertion(caller, **arguments))
