#!/bin/sh
# Xcode build phase: fails a release build that could not reach its server.
set -e

[ "$CONFIGURATION" = Release ] || exit 0

case "$ZEBULAB_API_URL" in
  https://?*) ;;
  *)
    echo "error: ZEBULAB_API_URL must start with https://, got \"$ZEBULAB_API_URL\"" >&2
    exit 1
    ;;
esac

if [ -z "$ZEBULAB_PASSKEY_DOMAIN" ]; then
  echo "error: ZEBULAB_PASSKEY_DOMAIN must be the server's WebAuthn relying party ID" >&2
  exit 1
fi
