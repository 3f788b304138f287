"""The production entry: uvicorn kirkit.main:app."""

import gc

from kirkit.adapters.registry import build_production_adapters
from kirkit.application import create_app
from kirkit.core.logs import configure_logging
from kirkit.core.settings import Settings

settings = Settings()
configure_logging(settings.log_level)
app = create_app(settings, build_production_adapters(settings))
# Without this, each full garbage collection pauses all requests to traverse the imported modules.
gc.freeze()
