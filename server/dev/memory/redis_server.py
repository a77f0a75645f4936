"""Serves fakeredis on a loopback port: `python -m dev.memory.redis_server PORT`."""

import signal
import sys

from fakeredis import TcpFakeServer


class RedisServer(TcpFakeServer):
    # The default of 5 drops connections when the workers open their pools.
    request_queue_size = 128


if __name__ == "__main__":
    signal.signal(signal.SIGINT, signal.SIG_DFL)
    RedisServer(("127.0.0.1", int(sys.argv[1]))).serve_forever()
