"""Throwaway PostgreSQL, API and worker processes on loopback, which a test may stop and start again."""

import os
import shutil
import signal
import subprocess
import sys
from contextlib import contextmanager, suppress
from pathlib import Path
from tempfile import TemporaryDirectory

from dev.processes import SERVER_DIRECTORY
from tests.support.messaging_servers import TIMEOUT_SECONDS
from tests.support.ports import find_free_ports


class Service:
    """A command in a process group of its own. `url` is its address, and stays the same after a restart."""

    def __init__(self, command, url=None, **process_options):
        self.url = url
        self._command = [str(part) for part in command]
        self._process_options = process_options

    def __enter__(self):
        self.start()
        return self

    def __exit__(self, *_):
        self.kill()

    def start(self):
        self.process = subprocess.Popen(self._command, start_new_session=True, **self._process_options)

    def stop(self, signal_number=signal.SIGTERM):
        self.process.send_signal(signal_number)
        self.process.wait(TIMEOUT_SECONDS)

    def kill(self):
        with suppress(ProcessLookupError):
            os.killpg(self.process.pid, signal.SIGKILL)
        self.process.wait()


@contextmanager
def run_postgresql():
    # Debian keeps the server's programs off PATH, and PostgreSQL refuses to run as root.
    initdb_path = Path(shutil.which("initdb") or max(Path("/usr/lib/postgresql").glob("*/bin/initdb")))
    user = "postgres" if os.geteuid() == 0 else None
    [port] = find_free_ports(1)
    with TemporaryDirectory(prefix="kirkit_postgresql_") as directory:
        if user:
            shutil.chown(directory, user)
        options = {"user": user, "cwd": directory, "stdout": subprocess.DEVNULL}
        initdb_options = ["--auth=trust", "--username=kirkit", "--encoding=UTF8", "--no-locale", "--no-sync"]
        subprocess.run([initdb_path, *initdb_options, directory], check=True, **options)
        command = [initdb_path.with_name("postgres"), "-D", directory, "-h", "127.0.0.1", "-p", port, "-k", ""]
        with Service(command, f"postgresql://kirkit@127.0.0.1:{port}/postgres", **options) as postgresql:
            try:
                yield postgresql
            finally:
                # Its child processes are in other process groups.
                postgresql.stop(signal.SIGQUIT)


def run_worker(environment, directory):
    """The worker with its scheduler, whose state is kept in `directory`."""
    command = [sys.executable, "-m", "celery", "--app=kirkit.worker", "worker", "--beat", "--concurrency=2"]
    return Service([*command, f"--schedule={directory}/schedule"], cwd=SERVER_DIRECTORY, env=os.environ | environment)


def run_supervised_api(environment):
    """Two API processes under uvicorn's supervisor, as in docs/deployment.md."""
    [port] = find_free_ports(1)
    command = [sys.executable, "-m", "uvicorn", "kirkit.main:app", f"--port={port}", "--workers=2"]
    options = {"cwd": SERVER_DIRECTORY, "env": os.environ | environment}
    return Service([*command, "--timeout-worker-healthcheck=60"], f"http://127.0.0.1:{port}", **options)
