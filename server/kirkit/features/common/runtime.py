from dataclasses import dataclass

from kirkit.adapters.registry import Adapters
from kirkit.core.database import Database
from kirkit.core.notifications import ChangeListener
from kirkit.core.settings import Settings


@dataclass(frozen=True)
class Runtime:
    """The objects that live as long as the process."""

    settings: Settings
    adapters: Adapters
    database: Database
    change_listener: ChangeListener


def build_runtime(settings: Settings, adapters: Adapters) -> Runtime:
    database = Database(settings.database_url, settings.database_pool_size)
    return Runtime(settings, adapters, database, ChangeListener(settings.database_url))
