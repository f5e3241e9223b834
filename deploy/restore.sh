#!/usr/bin/env bash
# Restores the output of backup.sh into empty databases. A database that already has tables makes
# its transaction fail, so that no data is overwritten.
set -euo pipefail
backup_directory=${1:?usage: restore.sh <backup directory>}

pg_restore --single-transaction --no-owner --dbname="$DATABASE_URL" "$backup_directory/curbloop.dump"
pg_restore --single-transaction --no-owner --dbname="$KEYCLOAK_DATABASE_URL" "$backup_directory/keycloak.dump"
tar --extract --file="$backup_directory/data.tar" --directory="$DATA_DIRECTORY"
