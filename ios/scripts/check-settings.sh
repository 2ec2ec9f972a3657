#!/bin/bash
# Xcode build phase. Fails if .env is invalid for $CONFIGURATION, or if the entitlements are stale.
set -e
source "$REACT_NATIVE_PATH/scripts/xcode/with-environment.sh"

expected_host=$("$NODE_BINARY" "$SRCROOT/../scripts/checkPhoneSettings.js" "$CONFIGURATION")
if [[ -n "$CODE_SIGN_ENTITLEMENTS" && "$APP_LINK_HOST" != "$expected_host" ]]; then
  echo "error: APP_LINK_HOST is '$APP_LINK_HOST', but the host of SERVER_URL is '$expected_host'. Run 'bundle exec pod install'." >&2
  exit 1
fi
