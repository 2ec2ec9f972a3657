#!/bin/bash
# Xcode build phase. Bundles $ENTRY_FILE, and uploads its source map if SENTRY_AUTH_TOKEN is set.
set -e
source "$REACT_NATIVE_PATH/scripts/xcode/with-environment.sh"

bundle_script="$REACT_NATIVE_PATH/scripts/react-native-xcode.sh"
if [[ -n "$SENTRY_AUTH_TOKEN" ]]; then
  "$SRCROOT/../node_modules/@sentry/react-native/scripts/sentry-xcode.sh" "$bundle_script"
else
  "$bundle_script"
fi
