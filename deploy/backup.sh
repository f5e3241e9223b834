#!/usr/bin/env bash
# Saves both databases and the data directory while the servers run.
set -euo pipefail
output_directory=${1:?usage: backup.sh <new output directory>}

umask 077
mkdir -p "$(dirname "$output_directory")"
mkdir "$output_directory"
pg_dump --format=custom --file="$output_directory/curbloop.dump" "$DATABASE_URL"
pg_dump --format=custom --file="$output_directory/keycloak.dump" "$KEYCLOAK_DATABASE_URL"
# The files come last, so that each photo in the dump is in the archive.
# tar exits with 1 when an upload changes a directory while it is read.
tar --create --file="$output_directory/data.tar" --directory="$DATA_DIRECTORY" . || [ $? -eq 1 ]
