"""The development entry: python -m dev. Reads HOST, PORT, DATABASE_URL and the server's other settings."""

import asyncio
import logging
import os
import sys
from contextlib import suppress

import psycopg
import uvicorn
from sqlalchemy import make_url

from dev.adapters import build_development_adapters
from dev.databases import create_missing_database, get_database_url
from dev.jobs import run_job_schedule
from dev.sample_billing import SAMPLE_BILLING_SETTINGS
from dev.sample_loader import load_sample_once
from kirkit.application import create_app
from kirkit.core.response_headers import allow_origins
from kirkit.core.settings import Settings
from kirkit.migrations.runner import migrate_database

DATABASE_HELP = """Cannot use PostgreSQL at {database_url}

{error}

Check that PostgreSQL is running and that the role may log in and create databases. To use another server or role:
  DATABASE_URL=postgresql://USER:PASSWORD@localhost:5432/kirkit_dev"""

# Expo serves the web app from another port, on localhost or on a private network address.
EXPO_ORIGIN_REGEX = r"http://(localhost|(127|10|172|192)\.[0-9.]+)(:[0-9]+)?"


def build_settings(port: int) -> Settings:
    return Settings(
        database_url=get_database_url(),
        # Constant, so that sign-ins survive a restart and work across development processes.
        secret_key=os.environ.get("SECRET_KEY") or "development-secret-key-not-for-production",
        backup_directory=None,
        public_url=os.environ.get("PUBLIC_URL") or f"http://localhost:{port}",
        **SAMPLE_BILLING_SETTINGS,
    )


def prepare_database(database_url: str) -> None:
    try:
        create_missing_database(database_url)
    except (psycopg.OperationalError, psycopg.errors.InsufficientPrivilege) as error:
        sys.exit(DATABASE_HELP.format(database_url=make_url(database_url), error=error))
    migrate_database(database_url)


async def run_server(settings: Settings, host: str, port: int) -> None:
    app = create_app(settings, build_development_adapters(settings))
    allow_origins(app, origin_regex=EXPO_ORIGIN_REGEX)
    await load_sample_once(app.state.runtime)
    schedule_task = asyncio.create_task(run_job_schedule(app.state.runtime))
    await uvicorn.Server(uvicorn.Config(app, host=host, port=port, access_log=False)).serve()
    schedule_task.cancel()


def main() -> None:
    logging.basicConfig(format="%(levelname)s: %(message)s")
    logging.getLogger("dev").setLevel(logging.INFO)
    port = int(os.environ.get("PORT") or 8000)
    settings = build_settings(port)
    prepare_database(settings.database_url)
    with suppress(KeyboardInterrupt):
        asyncio.run(run_server(settings, os.environ.get("HOST") or "127.0.0.1", port))


if __name__ == "__main__":
    main()
