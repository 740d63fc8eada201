#!/usr/bin/env bash
# Runs one of the project's TypeScript commands, first getting the Node and the packages it needs.
set -euo pipefail
cd "$(dirname "$0")/.."

export PATH="$PWD/node_modules/.bin:$PWD/.tools/node/bin:$PATH"
if ! node -e 'const [a, b] = process.versions.node.split(".").map(Number); process.exit(a * 100 + b >= 2213 ? 0 : 1)'; then
  if ! command -v micromamba >/dev/null; then
    echo "Purser needs Node 22.13 or newer. Get it from https://nodejs.org" >&2
    exit 1
  fi
  echo "Installing Node 24 into .tools/node"
  micromamba create --yes --quiet --prefix "$PWD/.tools/node" --channel conda-forge nodejs=24
  hash -r
fi

if ! cmp -s package-lock.json node_modules/.installed-lock.json; then
  npm ci --include=dev --loglevel=error
  cp package-lock.json node_modules/.installed-lock.json
fi

# Purser uses none of Expo's hosted services.
export EXPO_OFFLINE=1 EXPO_NO_TELEMETRY=1
exec node --import tsx "$@"
