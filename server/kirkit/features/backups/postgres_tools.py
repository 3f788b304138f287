"""Runs pg_dump and pg_restore, which must be on PATH and no older than the server."""

import os
import subprocess
from pathlib import Path

from sqlalchemy import URL, make_url


def run_postgres_tool(database_url: str, command: list[str]) -> None:
    url = make_url(database_url)
    # The password goes in the environment, because other users can read a process's arguments.
    public_url = URL.create("postgresql", url.username, None, url.host, url.port, url.database, url.query)
    environment = os.environ | ({"PGPASSWORD": url.password} if url.password else {})
    subprocess.run([*command, "--no-password", f"--dbname={public_url}"], env=environment, check=True)


def dump_database(database_url: str, dump_path: Path) -> None:
    run_postgres_tool(database_url, ["pg_dump", "--format=custom", f"--file={dump_path}"])


def restore_database(database_url: str, dump_path: Path) -> None:
    options = ["--single-transaction", "--no-owner", "--no-privileges"]
    run_postgres_tool(database_url, ["pg_restore", *options, str(dump_path)])
