#!/bin/sh
# Usage: run-isolated.sh COMMAND [ARGUMENT...]
# Runs COMMAND in a new network namespace that has only loopback, so that no server can reach another host.
# It also gets a mount namespace, so that a file system which a test mounts ends with it.
set -eu

# Debian installs ip and nginx outside an ordinary user's PATH.
export PATH="$PATH:/usr/sbin:/sbin"

set -- --net --mount sh -c 'ip link set lo up && exec "$@"' sh "$@"

if [ "$(id -u)" -eq 0 ]; then
  exec unshare "$@"
fi
exec unshare --map-current-user --keep-caps "$@"
