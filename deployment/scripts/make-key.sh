#!/usr/bin/env bash
# Puts the public key that the car maker requires into deployment/site. An existing private key is reused.
set -euo pipefail

private_key=${1:?Usage: make-key.sh PRIVATE_KEY_FILE (outside the repository)}
repository=$(cd "$(dirname "$0")/../.." && pwd -P)
key_folder=$(cd "$(dirname "$private_key")" && pwd -P)
public_key=$repository/deployment/site/.well-known/appspecific/com.tesla.3p.public-key.pem

if [[ $key_folder/ == "$repository"/* ]]; then
  echo 'Keep the private key outside the repository, where it cannot be published.' >&2
  exit 1
fi

if [[ ! -e $private_key ]]; then
  (umask 077 && openssl ecparam -name prime256v1 -genkey -noout -out "$private_key")
fi
mkdir -p "$(dirname "$public_key")"
openssl pkey -in "$private_key" -pubout -out "$public_key"
echo "Wrote $public_key"
