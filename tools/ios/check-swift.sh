#!/usr/bin/env bash
# Parses every Swift file and tests the parts that need only Foundation.
# Usage: check-swift.sh [ios-folder]
set -euo pipefail

ios=$(cd "${1:-$(dirname "$0")/../../ios}" && pwd)
toolchain=${SWIFT_CHROOT:-${XDG_CACHE_HOME:-$HOME/.cache}/leave-time/swift-trixie}

checks='
  set -e
  find . -name "*.swift" -not -path "./Pods/*" -not -path "*/build/*" -not -path "*/.build/*" >"$SCRATCH/files"
  xargs swiftc -frontend -diagnostic-style llvm -parse <"$SCRATCH/files"
  xargs swiftc -frontend -diagnostic-style llvm -parse -D DEBUG <"$SCRATCH/files"
  echo "Parsed $(wc -l <"$SCRATCH/files") Swift files."
  swift test --package-path Portable --scratch-path "$SCRATCH/build" >"$SCRATCH/log" 2>&1 ||
    { cat "$SCRATCH/log"; exit 1; }
  grep "Executed" "$SCRATCH/log" >"$SCRATCH/totals"
  tail -n 1 "$SCRATCH/totals"
'

# Debian 13 packages the open-source compiler, so older systems get it in a chroot.
install_toolchain() {
  echo "Installing Swift in $toolchain (once, about 3 GB)."
  export DEBIAN_FRONTEND=noninteractive
  if ! command -v debootstrap >/dev/null; then
    apt-get update -qq
    apt-get install -y -qq debootstrap >/dev/null
  fi
  # A private mount namespace, so that an interrupted install leaves nothing mounted.
  unshare -m debootstrap --variant=minbase trixie "$toolchain.partial" >/dev/null
  chroot "$toolchain.partial" sh -ec '
    apt-get update -qq
    apt-get install -y -qq swiftlang swiftlang-dev libc6-dev libstdc++-14-dev git tzdata
    apt-get clean' >/dev/null
  mv "$toolchain.partial" "$toolchain"
}

if command -v swiftc >/dev/null; then
  SCRATCH=$(mktemp -d)
  export SCRATCH
  trap 'rm -rf "$SCRATCH"' EXIT
  cd "$ios"
  sh -c "$checks"
  exit
fi

if [ "$(id -u)" != 0 ]; then
  echo "Put swiftc on PATH, or run as root on Debian to have it installed." >&2
  exit 1
fi

mkdir -p "$(dirname "$toolchain")"
exec 9>"$toolchain.lock"
flock 9
if [ ! -d "$toolchain" ]; then
  rm -rf "$toolchain.partial"
  install_toolchain
fi
exec 9>&-

unshare -m sh -ec '
  mount -t proc proc "$1/proc"
  mount -t tmpfs tmpfs "$1/tmp"
  mount --bind -o ro "$2" "$1/mnt"
  chroot "$1" env -i PATH=/usr/bin HOME=/tmp SCRATCH=/tmp sh -c "cd /mnt; $3"
' sh "$toolchain" "$ios" "$checks"
