#!/usr/bin/env bash
# Builds the production binary and both phone bundles, and fails if any includes development code.
set -euo pipefail
output_directory="$PWD/.data/release"

go -C apps/server build -o "$output_directory/rambla" ./cmd/rambla
server_packages=$(go -C apps/server list -deps ./cmd/rambla)
if grep -E '^rambla/(dev(/|$)|.*test$)' <<<"$server_packages"; then
  echo 'The production binary imports the development packages above.' >&2
  exit 1
fi

(
  cd apps/mobile
  EXPO_OFFLINE=1 EXPO_NO_TELEMETRY=1 EXPO_PUBLIC_API_URL=https://rambla.example \
    npx expo export --platform ios --platform android --source-maps --output-dir "$output_directory/app"
)
for platform in ios android; do
  bundle_sources=$(node -p 'JSON.parse(fs.readFileSync(process.argv[1])).sources.join("\n").replaceAll("\0", "")' \
    "$output_directory"/app/_expo/static/js/$platform/*.map)
  if grep -v node_modules/ <<<"$bundle_sources" | grep -E '(^|/)(dev|e2e)/'; then
    echo "The $platform bundle includes the development files above." >&2
    exit 1
  fi
done
