#!/usr/bin/env bash
# Runs a command with TEST_DATABASE_URL naming a throwaway PostgreSQL. Needs Debian's or Ubuntu's postgresql.
set -euo pipefail

PGPORT=$(node -e 'const s = net.createServer().listen(0, "127.0.0.1", () => { console.log(String(s.address().port)); s.close(); })')
export PGPORT
# After a failure pg_virtualenv prints the server's log, whose routine lines would bury the failing test.
exec pg_virtualenv -t -i '--encoding=UTF8' -o max_connections=300 -o log_min_messages=panic bash -c '
  export TEST_DATABASE_URL="postgres://$PGUSER:$PGPASSWORD@127.0.0.1:$PGPORT/$PGDATABASE"
  unset PGHOST PGPORT PGUSER PGPASSWORD PGDATABASE
  exec "$@"' bash "$@"
