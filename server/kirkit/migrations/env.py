import importlib
import pkgutil

from alembic import context
from sqlalchemy import NullPool, create_engine

from kirkit import models
from kirkit.core.database import build_engine_url
from kirkit.core.settings import DatabaseSettings
from kirkit.models.base import Base

# Importing a model's module adds its tables to Base.metadata.
for module in pkgutil.iter_modules(models.__path__, f"{models.__name__}."):
    importlib.import_module(module.name)

database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url
with create_engine(build_engine_url(database_url), poolclass=NullPool).begin() as connection:
    # Processes that start together migrate one after the other.
    connection.exec_driver_sql("SELECT pg_advisory_xact_lock(hashtext('kirkit.migrations'))")
    context.configure(connection=connection, target_metadata=Base.metadata)
    context.run_migrations()
