from alembic import command

from dev.databases import connect_database, create_temporary_database
from kirkit.migrations.runner import build_alembic_config


def test_migrations_produce_the_tables_of_the_models(database_url):
    config = build_alembic_config(database_url)
    messages = []
    config.print_stdout = messages.append

    command.check(config)

    assert messages == ["No new upgrade operations detected."]


def test_downgrade_removes_every_table():
    with create_temporary_database("kirkit_test") as database_url:
        command.downgrade(build_alembic_config(database_url), "base")

        with connect_database(database_url) as connection:
            tables = connection.execute("SELECT tablename FROM pg_tables WHERE schemaname = 'public'").fetchall()
    assert tables == [("alembic_version",)]
