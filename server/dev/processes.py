"""Runs the production entry in a separate process, for the tests and the benchmarks."""

import os
import re
import socket
import subprocess
import sys
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path

import httpx

SERVER_DIRECTORY = Path(__file__).parents[1]
STARTUP_TIMEOUT_SECONDS = 120


@dataclass(frozen=True)
class ApiProcess:
    base_url: str
    process: subprocess.Popen[bytes]

    def get_peak_memory_mb(self) -> float:
        """Reads Linux's /proc."""
        status = Path(f"/proc/{self.process.pid}/status").read_text()
        return int(re.findall(r"VmHWM:\s+(\d+) kB", status)[0]) / 1024


@contextmanager
def run_api_process(environment: dict[str, str]) -> Iterator[str]:
    """Yield the base URL of a uvicorn process that has the settings of `environment`."""
    with start_api_process(environment) as api_process:
        yield api_process.base_url


@contextmanager
def start_api_process(environment: dict[str, str], entry: str = "kirkit.main:app") -> Iterator[ApiProcess]:
    # Binding here reserves the port, and makes the first request wait until the server accepts it.
    with socket.create_server(("127.0.0.1", 0)) as listener:
        # Accepted connections inherit it. uvicorn does not set it on a socket passed with --fd.
        listener.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
        base_url = f"http://127.0.0.1:{listener.getsockname()[1]}"
        process = subprocess.Popen(
            [sys.executable, "-m", "uvicorn", entry, f"--fd={listener.fileno()}", "--log-level=warning"],
            cwd=SERVER_DIRECTORY,
            env=os.environ | {"PUBLIC_URL": base_url, "LOG_LEVEL": "WARNING"} | environment,
            pass_fds=[listener.fileno()],
        )
    try:
        httpx.get(f"{base_url}/health", timeout=STARTUP_TIMEOUT_SECONDS, trust_env=False).raise_for_status()
        yield ApiProcess(base_url, process)
    finally:
        process.terminate()
        process.wait()
