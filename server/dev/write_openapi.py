"""Writes `openapi.json`. Connects to nothing."""

import json
from pathlib import Path

from dev.integrations import create_dev_integrations
from dev.settings import create_dev_settings
from proofline.api import create_app
from proofline.runtime import create_runtime

_OPENAPI_PATH = Path(__file__).parent.parent / "openapi.json"

if __name__ == "__main__":
    settings = create_dev_settings()
    app = create_app(create_runtime(settings, create_dev_integrations(settings)))
    _OPENAPI_PATH.write_text(json.dumps(app.openapi(), indent=2) + "\n", encoding="utf-8")
