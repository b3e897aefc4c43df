"""A temporary PostgreSQL cluster, which a test can stop without affecting any other database."""

import os
import shutil
import subprocess
import tempfile
from contextlib import contextmanager

from tests.servers import TIMEOUT_SECONDS, find_free_port

# PostgreSQL refuses to run as root.
SYSTEM_USER = "postgres" if os.geteuid() == 0 else None


def find_program(name):
    if path := shutil.which(name):
        return path
    # Debian keeps the server programs out of PATH.
    return os.path.join(subprocess.check_output(["pg_config", "--bindir"], text=True).strip(), name)


class Cluster:
    def __init__(self, data_directory):
        self._data_directory = data_directory
        self._port = find_free_port()
        self.database_url = f"postgresql://stallbook@127.0.0.1:{self._port}/stallbook"

    def initialize(self):
        self._run_program("initdb", "--username=stallbook", "--auth=trust", "--no-sync")

    def start(self):
        options = f"-h 127.0.0.1 -p {self._port} -c unix_socket_directories=''"
        self._run_program("pg_ctl", "start", "--log=server.log", f"--options={options}")

    def stop(self, mode):
        self._run_program("pg_ctl", "stop", f"--mode={mode}")

    def is_running(self):
        return os.path.exists(os.path.join(self._data_directory, "postmaster.pid"))

    def _run_program(self, name, *arguments):
        subprocess.run(
            [find_program(name), f"--pgdata={self._data_directory}", *arguments],
            cwd=self._data_directory,
            user=SYSTEM_USER,
            timeout=TIMEOUT_SECONDS,
            check=True,
        )


@contextmanager
def run_temporary_cluster():
    with tempfile.TemporaryDirectory() as data_directory:
        if SYSTEM_USER:
            shutil.chown(data_directory, SYSTEM_USER)
        cluster = Cluster(data_directory)
        cluster.initialize()
        try:
            cluster.start()
            yield cluster
        finally:
            if cluster.is_running():
                cluster.stop("immediate")
