# Sourced by .ci/run. Each function skips what is already installed.

TOOLS_DIRECTORY=/opt/tickwell-ci
MYSQL_DIRECTORY=$TOOLS_DIRECTORY/mysql
POETRY_DIRECTORY=$TOOLS_DIRECTORY/poetry
SYSROOT_DIRECTORY=$TOOLS_DIRECTORY/sysroot
export DESKTOP_GLIBC_DIRECTORY=$SYSROOT_DIRECTORY/x86_64-conda-linux-gnu/sysroot/lib64

install_system_packages() {
  local packages=(chromium fonts-dejavu-core python3-venv redis-server)
  # The desktop app's libraries, then the X session that its test runs in.
  packages+=(libwebkit2gtk-4.1-0 libayatana-appindicator3-1 libxdo3)
  packages+=(xvfb dbus dunst openbox wmctrl xdotool xclip)
  local installed_count
  installed_count=$(dpkg-query --show --showformat '${db:Status-Status}\n' "${packages[@]}" \
    2>/dev/null | grep --count '^installed$' || true)
  if [ "$installed_count" -ne "${#packages[@]}" ]; then
    apt-get update --quiet
    DEBIAN_FRONTEND=noninteractive apt-get install --yes --quiet --no-install-recommends \
      "${packages[@]}"
  fi

  # Debian packages only MariaDB.
  if [ ! -x "$MYSQL_DIRECTORY/bin/mysqld" ]; then
    micromamba create --yes --quiet --prefix "$MYSQL_DIRECTORY" --channel conda-forge \
      mysql-server=8.4.2 mysql-client=8.4.2
  fi

  # The desktop window library needs a newer glibc than Debian 12 has.
  if [ ! -d "$DESKTOP_GLIBC_DIRECTORY" ]; then
    micromamba create --yes --quiet --prefix "$SYSROOT_DIRECTORY" --channel conda-forge \
      sysroot_linux-64=2.39
  fi

  if [ ! -x "$POETRY_DIRECTORY/bin/poetry" ]; then
    python3 -m venv "$POETRY_DIRECTORY"
    "$POETRY_DIRECTORY/bin/pip" install --quiet 'poetry>=2.5,<3'
  fi
}

install_project_packages() {
  "$POETRY_DIRECTORY/bin/poetry" --directory server install --no-interaction --quiet &
  local poetry_pid=$!
  npm ci --no-audit --no-fund
  # Node 20's npm skips this optional binary, which declares Node 24, unless it is named.
  npm install --prefix packages/desktop --no-audit --no-fund --no-save --loglevel error \
    @webviewjs/webview-linux-x64-gnu@0.4.7
  wait "$poetry_pid"
}
