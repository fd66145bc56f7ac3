#!/bin/sh
# Xcode build phase. Debug builds get an App Transport Security exception for the local API server
# and Metro. Every other configuration gets none, and requires an https:// LINKSIDE_API_URL.
set -eu

if [ "$CONFIGURATION" = "Debug" ]; then
  plutil -replace NSAppTransportSecurity -json '{"NSAllowsLocalNetworking": true}' \
    "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
  exit 0
fi

case "${LINKSIDE_API_URL:-}" in
  https://[A-Za-z0-9]*) ;;
  *)
    echo "error: LINKSIDE_API_URL must be an https:// URL in a $CONFIGURATION build, got '${LINKSIDE_API_URL:-}'." >&2
    exit 1
    ;;
esac
