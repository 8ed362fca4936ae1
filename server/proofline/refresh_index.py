"""Operator command: `python -m proofline.refresh_index` reads every employer board now."""

import sys

from proofline.main import runtime
from proofline.searches.command import run_refresh_command

if __name__ == "__main__":
    sys.exit(run_refresh_command(runtime))
