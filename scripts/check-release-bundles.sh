#!/usr/bin/env bash
# Bundles the release entry for iOS and Android, and fails if either contains dev or test code.
set -euo pipefail

output_directory=output/release
npx expo export --platform ios --platform android --no-bytecode --source-maps \
  --output-dir "$output_directory" | grep -v assets/

if grep -ohE '"/(dev|test|e2e)/[^"]+"' "$output_directory"/_expo/static/js/{ios,android}/*.map; then
  echo "The release bundles contain the modules listed above." >&2
  exit 1
fi
