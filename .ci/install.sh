# Sourced by .ci/run. Each function skips what is already installed.

TOOLS_DIRECTORY=/opt/tickwell-ci
MYSQL_DIRECTORY=$TOOLS_DIRECTORY/mysql
POETRY_DIRECTORY=$TOOLS_DIRECTORY/poetry

install_system_packages() {
  local packages=(chromium fonts-dejavu-core python3-venv redis-server)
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

  if [ ! -x "$POETRY_DIRECTORY/bin/poetry" ]; then
    python3 -m venv "$POETRY_DIRECTORY"
    "$POETRY_DIRECTORY/bin/pip" install --quiet 'poetry>=2.5,<3'
  fi
}

install_project_packages() {
  "$POETRY_DIRECTORY/bin/poetry" --directory server install --no-interaction --quiet &
  local poetry_pid=$!
  npm ci --no-audit --no-fund
  wait "$poetry_pid"
}
