"""The WebAuthn relying party, and the files that associate its domain with the apps."""

from typing import Any

from webauthn.helpers import bytes_to_base64url

from zebulab.errors import NotFoundError
from zebulab.settings import Settings

APP_ID = "com.zebulab.app"


def get_rp_id(settings: Settings) -> str:
    if not settings.passkey_rp_id:
        raise NotFoundError("passkeys_unavailable", "This lab does not offer passkeys.")
    return settings.passkey_rp_id


def list_origins(settings: Settings) -> list[str]:
    """iOS reports the domain as the origin, and Android the hash of the signing certificate."""
    android_origins = [
        f"android:apk-key-hash:{bytes_to_base64url(bytes.fromhex(fingerprint.replace(':', '')))}"
        for fingerprint in settings.android_cert_fingerprints
    ]
    return [f"https://{get_rp_id(settings)}", *android_origins, *settings.passkey_extra_origins]


def build_apple_association(settings: Settings) -> dict[str, Any]:
    app_ids = [f"{settings.apple_team_id}.{APP_ID}"] if settings.apple_team_id else []
    return {"webcredentials": {"apps": app_ids}}


def build_asset_links(settings: Settings) -> list[dict[str, Any]]:
    return [
        {
            "relation": [
                "delegate_permission/common.handle_all_urls",
                "delegate_permission/common.get_login_creds",
            ],
            "target": {
                "namespace": "android_app",
                "package_name": APP_ID,
                "sha256_cert_fingerprints": [fingerprint.upper()],
            },
        }
        for fingerprint in settings.android_cert_fingerprints
    ]
