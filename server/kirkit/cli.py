"""Operator commands: python -m kirkit.cli --help."""

import argparse
import json

from kirkit.application import build_openapi_document
from kirkit.core.settings import DatabaseSettings
from kirkit.migrations.runner import migrate_database


def print_openapi(_: argparse.Namespace) -> None:
    print(json.dumps(build_openapi_document(), indent=2))


def run_migrations(_: argparse.Namespace) -> None:
    migrate_database(DatabaseSettings().database_url)


def build_parser() -> argparse.ArgumentParser:
    parser = argparse.ArgumentParser(prog="python -m kirkit.cli")
    commands = parser.add_subparsers(required=True, metavar="COMMAND")
    commands.add_parser("migrate", help="bring DATABASE_URL to the latest schema").set_defaults(run=run_migrations)
    commands.add_parser("openapi", help="print the OpenAPI document").set_defaults(run=print_openapi)
    return parser


if __name__ == "__main__":
    arguments = build_parser().parse_args()
    arguments.run(arguments)
