#!/usr/bin/env bash
# Unpacks Debian's Glewlwyd, if that has not been done, and runs the app's sign-in against it.
set -euo pipefail
cd "$(dirname "$0")/../.."

export GLEWLWYD_ROOT="$PWD/node_modules/.cache/glewlwyd"

# Unpacked and not installed: the package's setup wants a system database and a service.
if [ ! -d "$GLEWLWYD_ROOT" ]; then
  if [ "$(id -u)" = 0 ]; then apt-get update -qq; fi
  libraries=$(apt-get install --simulate --no-install-recommends glewlwyd sqlite3 dbconfig-no-thanks |
    awk '$1 == "Inst" && $2 ~ /^lib/ && $2 !~ /^libjs/ {print $2}')
  mkdir -p "$(dirname "$GLEWLWYD_ROOT")"
  work=$(mktemp -d "$GLEWLWYD_ROOT.XXXXXX")
  trap 'rm -rf "$work"' EXIT
  (cd "$work" && apt-get download -qq glewlwyd sqlite3 $libraries)
  for package in "$work"/*.deb; do dpkg -x "$package" "$work/root"; done
  mv "$work/root" "$GLEWLWYD_ROOT"
fi

npx jest --config test/glewlwyd/jest.config.js "$@"
