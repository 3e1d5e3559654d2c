"""Writes the OpenAPI document: `python -m daymark.openapi OUTPUT_PATH`. Needs no settings."""

import json
import sys
from pathlib import Path

from flask import Flask

from daymark.api import register_api
from daymark.features import BLUEPRINTS


def render_document() -> str:
    api = register_api(Flask("daymark"), BLUEPRINTS)
    return json.dumps(api.spec.to_dict(), indent=2, sort_keys=True) + "\n"


if __name__ == "__main__":
    Path(sys.argv[1]).write_text(render_document())
