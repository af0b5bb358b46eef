"""Two databases that a test can `stop` and `start`. Neither affects the shared server."""

import os
import pwd
import shutil
import signal
import subprocess
import tempfile
from contextlib import ExitStack
from pathlib import Path
from urllib.parse import quote

from django.db import connection

from tests.support.processes import LOOPBACK, TIMEOUT_SECONDS, BackgroundProcess
from tests.support.tcp_proxy import TcpProxy


def find_binary_directory():
    """Return the directory of initdb and postgres, or None. Debian keeps it off PATH."""
    initdb = shutil.which("initdb") or max(
        Path("/usr/lib/postgresql").glob("*/bin/initdb"), default=None
    )
    return Path(initdb).resolve().parent if initdb else None


class PrivateCluster(ExitStack):
    """A new, empty cluster that listens only on a Unix socket in its temporary directory."""

    def __init__(self, binary_directory, log_directory):
        super().__init__()
        self.binary_directory = binary_directory
        self.log_path = log_directory / "postgresql.log"
        # Not under pytest's tmp_path, which only its owner can enter.
        self.directory = Path(self.enter_context(tempfile.TemporaryDirectory()))
        self.url = f"postgres://postgres@/postgres?host={self.directory}"
        self.process_options = {"cwd": self.directory, "env": {**os.environ, "LC_ALL": "C"}}
        if os.geteuid() == 0:
            # PostgreSQL refuses to run as root.
            user = pwd.getpwnam("nobody")
            os.chown(self.directory, user.pw_uid, user.pw_gid)
            self.process_options.update(user=user.pw_uid, group=user.pw_gid, extra_groups=[])

    def initialize(self):
        options = ["--username=postgres", "--auth=trust", "--encoding=UTF8", "--no-sync"]
        subprocess.run(
            [self.binary_directory / "initdb", *options, "data"],
            check=True,
            timeout=TIMEOUT_SECONDS,
            **self.process_options,
        )

    def start(self):
        options = ["-D", "data", "-k", self.directory, "-c", "listen_addresses="]
        self.server = BackgroundProcess(
            [self.binary_directory / "postgres", *options], self.log_path, **self.process_options
        )
        self.callback(self.stop)
        self.server.wait_for_log("ready to accept connections")

    def stop(self):
        """Exit without a checkpoint, so that the next start recovers as after a crash."""
        self.server.kill(signal.SIGQUIT)


class ProxiedDatabase(ExitStack):
    """The test database behind a proxy, whose `stop` cuts every connection."""

    def __init__(self):
        super().__init__()
        connection.ensure_connection()
        info = connection.connection.info
        is_unix_socket = info.host.startswith("/")
        address = f"{info.host}/.s.PGSQL.{info.port}" if is_unix_socket else (info.host, info.port)
        self.proxy = TcpProxy(address)
        self.callback(self.proxy.stop)
        credentials = f"{quote(info.user, safe='')}:{quote(info.password, safe='')}"
        self.url = f"postgres://{credentials}@{LOOPBACK}:{self.proxy.port}/{info.dbname}"

    def start(self):
        self.proxy.end_outage()

    def stop(self):
        self.proxy.start_outage()
