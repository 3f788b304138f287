import json
from pathlib import Path

CASES_DIRECTORY = Path(__file__).parents[3] / "test" / "cases"


def load_cases(name):
    """Return the JSON cases that the app's tests also run."""
    return json.loads((CASES_DIRECTORY / f"{name}.json").read_text(encoding="utf-8"))
