import subprocess
import sys

import pytest

# Runs in its own process, because logging configuration is global.
SCRIPT = """
import logging.config, sys
from uvicorn.config import LOGGING_CONFIG
from stallbook.logs import configure_logging

logging.config.dictConfig(LOGGING_CONFIG)
configure_logging()
error = ExceptionGroup("task group", [ValueError("13800138000")])
logging.getLogger(sys.argv[1]).error("Task failed", exc_info=error)
"""


@pytest.mark.parametrize(
    "logger_name", ["stallbook.live.listener", "apscheduler.executors.default", "uvicorn.error"]
)
def test_exception_is_logged_without_its_message(logger_name):
    result = subprocess.run(
        [sys.executable, "-c", SCRIPT, logger_name], capture_output=True, text=True, check=True
    )

    assert "ValueError" in result.stderr
    assert "13800138000" not in result.stderr
