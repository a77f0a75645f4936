# Sourced by .ci/run. MySQL and Redis on private loopback ports, with durability turned off.

SERVICES_DIRECTORY=$(mktemp --directory)
service_pids=()

find_free_port() {
  python3 -c 'import socket; print(socket.create_server(("127.0.0.1", 0)).getsockname()[1])'
}

# Usage: wait_for_service NAME COMMAND...
wait_for_service() {
  local name=$1 deadline=$((SECONDS + 120))
  shift
  until "$@" >/dev/null 2>&1; do
    if [ "$SECONDS" -ge "$deadline" ]; then
      echo "$name did not start within 120 s:" >&2
      cat "$SERVICES_DIRECTORY/$name.log" >&2
      return 1
    fi
    sleep 0.2
  done
}

start_mysql() {
  local port
  port=$(find_free_port)
  local server=("$MYSQL_DIRECTORY/bin/mysqld" --no-defaults --user="$(id --user --name)"
    --datadir="$SERVICES_DIRECTORY/mysql" --innodb-flush-method=nosync --skip-innodb-doublewrite
    --innodb-flush-log-at-trx-commit=0 --skip-innodb-file-per-table --skip-log-bin
    --skip-performance-schema --tmpdir="$SERVICES_DIRECTORY")
  "${server[@]}" --initialize-insecure
  "${server[@]}" --bind-address=127.0.0.1 --port="$port" --socket="$SERVICES_DIRECTORY/mysql.sock" \
    --skip-mysqlx --innodb-buffer-pool-size=512M --max-connections=500 \
    >"$SERVICES_DIRECTORY/mysql.log" 2>&1 &
  service_pids+=($!)
  wait_for_service mysql "$MYSQL_DIRECTORY/bin/mysqladmin" --no-defaults --host=127.0.0.1 \
    --port="$port" --user=root ping
  export DATABASE_URL="mysql+pymysql://root@127.0.0.1:$port/tickwell"
  # The fault run starts and kills a server of its own.
  export MYSQLD_PATH=$MYSQL_DIRECTORY/bin/mysqld
}

start_redis() {
  local port
  port=$(find_free_port)
  redis-server --bind 127.0.0.1 --port "$port" --save '' --dir "$SERVICES_DIRECTORY" \
    >"$SERVICES_DIRECTORY/redis.log" 2>&1 &
  service_pids+=($!)
  wait_for_service redis redis-cli -p "$port" ping
  export REDIS_URL="redis://127.0.0.1:$port/0"
}

start_services() {
  start_mysql
  start_redis
}

stop_services() {
  for pid in "${service_pids[@]}"; do
    kill -KILL "$pid" 2>/dev/null || true
    wait "$pid" 2>/dev/null || true
  done
  rm -rf "$SERVICES_DIRECTORY"
}
