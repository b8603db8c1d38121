#!/usr/bin/env bash
# Runs a command beside a throwaway PostgreSQL.
# The command gets TEST_DATABASE_URL, and TEST_PG_CTL to stop and start the server with.
# POSTGRES_OPTIONS adds to the server's command line.
set -euo pipefail

bin=$(printf '%s\n' /usr/lib/postgresql/*/bin | sort -V | tail -n 1)
[ -x "$bin/initdb" ] || bin=$(dirname "$(command -v initdb)")
folder=$(mktemp -d)
port=$(node -e "const s = net.createServer().listen(0, '127.0.0.1', () => { console.log(String(s.address().port)); s.close(); })")

# PostgreSQL refuses to run as root.
as_owner=
if [ "$(id -u)" = 0 ]; then
  chown postgres "$folder"
  as_owner='runuser -u postgres --'
fi

export TEST_PG_CTL="$folder/pg_ctl"
export TEST_DATABASE_URL="postgres://postgres@127.0.0.1:$port/postgres"
cat >"$TEST_PG_CTL" <<SCRIPT
#!/bin/sh
cd '$folder' && exec $as_owner '$bin/pg_ctl' -s -w -D data -l log -o '-h 127.0.0.1 -p $port -k $folder -c max_connections=300 ${POSTGRES_OPTIONS:-}' "\$@"
SCRIPT
chmod +x "$TEST_PG_CTL"
trap '"$TEST_PG_CTL" stop -m immediate; rm -rf "$folder"' EXIT

(cd "$folder" && $as_owner "$bin/initdb" -D data -U postgres -A trust -E UTF8 --no-sync >/dev/null)
"$TEST_PG_CTL" start
"$@"
