"""Logging is process-wide, so one child process configures it and emits every record."""

import json
import subprocess
import sys

import pytest

SCRIPT = """
import logging, sys, warnings
import structlog
from fieldteller.production.logs import configure_logging

configure_logging()
name = sys.argv[1]
logging.getLogger("with_arguments").warning("cannot read %s", name)
logging.getLogger("preformatted").warning(f"cannot read {name}")
logging.getLogger("uvicorn.error").info(f"WebSocket /live?q={name}")
warnings.warn(f"cell holds {name}")
try:
    try:
        raise KeyError(name)
    except KeyError as cause:
        raise ValueError(name) from cause
except ValueError as error:
    logging.getLogger("uvicorn.error").error("Exception in ASGI application\\n", exc_info=error)
    structlog.get_logger().exception("unhandled_exception")
"""
CUSTOMER_NAME = "Wanjiru"
EXPECTED_EXCEPTIONS = [
    {"type": "ValueError", "frames": ["__main__:16 <module>"]},
    {"type": "KeyError", "frames": ["__main__:14 <module>"]},
]


@pytest.fixture(scope="module")
def output():
    command = [sys.executable, "-c", SCRIPT, CUSTOMER_NAME]
    return subprocess.check_output(command, stderr=subprocess.STDOUT, text=True)


def find_record(output, key, value):
    return next(record for record in map(json.loads, output.splitlines()) if record.get(key) == value)


def test_no_record_holds_a_value(output):
    assert len(output.splitlines()) == 5
    assert CUSTOMER_NAME not in output


def test_library_record_keeps_its_template(output):
    assert find_record(output, "logger_name", "with_arguments")["template"] == "cannot read %s"


def test_preformatted_library_record_keeps_its_source(output):
    assert find_record(output, "logger_name", "preformatted")["source"] == "<string>:9"


def test_uvicorn_exception_keeps_its_types_and_frames(output):
    assert find_record(output, "logger_name", "uvicorn.error")["exceptions"] == EXPECTED_EXCEPTIONS


def test_application_exception_keeps_its_types_and_frames(output):
    assert find_record(output, "event", "unhandled_exception")["exceptions"] == EXPECTED_EXCEPTIONS
