"""Real Redis, Celery and Kannel processes on loopback, each with its output in a file."""

import asyncio
import subprocess
import sys
import time
from contextlib import ExitStack, contextmanager
from urllib.parse import unquote_to_bytes

from dev.processes import SERVER_DIRECTORY
from tests.support.ports import find_free_ports

TIMEOUT_SECONDS = 120
KANNEL_CONFIG = """
group = core
admin-port = {admin_port}
admin-interface = 127.0.0.1
admin-password = test-admin
smsbox-port = {box_port}
smsbox-interface = 127.0.0.1

group = smsc
smsc = fake
our-host = 127.0.0.1
port = {smsc_port}
connect-allow-ip = 127.0.0.1

group = smsbox
bearerbox-host = 127.0.0.1
sendsms-port = {sendsms_port}
sendsms-interface = 127.0.0.1

group = sendsms-user
username = kirkit
password = test-password
max-messages = 10
concatenation = true
"""


@contextmanager
def run_process(command, log_path, ready_text, **options):
    """Start `command`, and wait until its output holds `ready_text`."""
    with log_path.open("wb") as log_file:
        process = subprocess.Popen(command, stdin=subprocess.PIPE, stdout=log_file, stderr=subprocess.STDOUT, **options)
    with process:
        try:
            deadline = time.monotonic() + TIMEOUT_SECONDS
            while ready_text not in (output := log_path.read_text(errors="replace")):
                assert process.poll() is None, output
                assert time.monotonic() < deadline, output
                time.sleep(0.1)
            yield process
        finally:
            process.kill()


async def wait_for_value(get_value):
    """Return the first truthy result of `get_value`."""
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while not (value := get_value()):  # noqa: ASYNC110 - another process produces it, so there is no event.
            await asyncio.sleep(0.1)
    return value


class RedisServer(ExitStack):
    """Keeps no data, and can be started again on the same port after `close`."""

    def __init__(self, directory):
        super().__init__()
        self._directory = directory
        [self._port] = find_free_ports(1)
        self.url = f"redis://127.0.0.1:{self._port}/0"

    def start(self):
        command = ["redis-server", "--bind", "127.0.0.1", "--port", str(self._port), "--save", ""]
        self.enter_context(run_process(command, self._directory / "redis.log", "Ready to accept", cwd=self._directory))


def run_celery(arguments, environment, log_path, ready_text):
    command = [sys.executable, "-m", "celery", "--app", "kirkit.worker", *arguments, "--loglevel", "INFO"]
    return run_process(command, log_path, ready_text, cwd=SERVER_DIRECTORY, env=environment)


class KannelServer(ExitStack):
    """Debian's bearerbox and smsbox, with fakesmsc in the place of the operator's SMS centre."""

    def __init__(self, directory):
        super().__init__()
        self._directory = directory
        self._ports = dict(
            zip(["admin_port", "box_port", "smsc_port", "sendsms_port"], find_free_ports(4), strict=True)
        )
        self.url = f"http://127.0.0.1:{self._ports['sendsms_port']}/cgi-bin/sendsms"

    def start(self):
        config_path = self._directory / "kannel.conf"
        config_path.write_text(KANNEL_CONFIG.format(**self._ports))
        smsc_options = ["-H", "127.0.0.1", "-r", str(self._ports["smsc_port"]), "-m", "0", "1 2 text unused"]
        for name, command, ready_text in [
            ("bearerbox", ["/usr/sbin/bearerbox", config_path], "Start-up done"),
            ("fakesmsc", ["/usr/lib/kannel/test/fakesmsc", *smsc_options], "fakesmsc starting"),
            ("smsbox", ["/usr/sbin/smsbox", config_path], "Connected to bearerbox"),
        ]:
            self.enter_context(run_process(command, self._directory / f"{name}.log", ready_text, cwd=self._directory))

    def list_texts(self, to):
        """Return the decoded text of each part that the SMS centre received for `to`."""
        lines = (self._directory / "fakesmsc.log").read_text().splitlines()
        return [decode_part(line.partition(f" {to} ")[2].removesuffix(">")) for line in lines if f" {to} " in line]


def decode_part(part):
    """Read fakesmsc's `text ...`, `ucs-2 ...` or `udh HEADER data ...`. The tests' long messages are UCS-2."""
    encoding, _, content = part.partition(" ")
    if encoding == "text":
        return content
    return unquote_to_bytes(content.rpartition(" ")[2].replace("+", " ")).decode("utf-16-be")
