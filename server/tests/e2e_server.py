"""The development server for Playwright, on a free port, with a database and files that last for one run."""

import os
import sys
from tempfile import TemporaryDirectory

from sqlalchemy import make_url

from dev.__main__ import main as run_development_server
from dev.databases import create_temporary_database
from tests.support.ports import find_free_ports


def main() -> None:
    with create_temporary_database("kirkit_e2e") as database_url, TemporaryDirectory() as media_directory:
        [port] = find_free_ports(1)
        os.environ.update(
            BCRYPT_COST="4",
            DATABASE_URL=database_url,
            HOST="127.0.0.1",
            MEDIA_DIRECTORY=media_directory,
            PORT=str(port),
            PUBLIC_URL=f"http://127.0.0.1:{port}",
        )
        # For the test that starts a second API process on this database.
        print(f"Database: {make_url(database_url).database}", file=sys.stderr)
        run_development_server()


if __name__ == "__main__":
    main()
