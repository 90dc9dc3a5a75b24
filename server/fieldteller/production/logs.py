"""JSON logs on standard output, without the parts of a record that can hold personal data."""

import logging
import sys
from traceback import walk_tb

import structlog
from structlog.typing import EventDict, WrappedLogger

# Uvicorn passes paths and addresses only as arguments, so its messages are constants.
UVICORN_LOGGER_NAME = "uvicorn.error"

logger = structlog.get_logger()


class RedactingHandler(logging.Handler):
    """Forwards the records of libraries, and Python's warnings, without their values."""

    def emit(self, record: logging.LogRecord) -> None:
        logger.log(
            logging.ERROR if record.levelno >= logging.ERROR else logging.WARNING,
            "library_log",
            logger_name=record.name,
            source=f"{record.filename}:{record.lineno}",
            template=_get_message_template(record),
            exc_info=record.exc_info[1] if record.exc_info else None,
        )


def configure_logging() -> None:
    structlog.configure(
        processors=[
            structlog.contextvars.merge_contextvars,
            structlog.processors.add_log_level,
            structlog.processors.TimeStamper(fmt="iso"),
            _redact_exception,
            structlog.processors.JSONRenderer(),
        ],
        wrapper_class=structlog.make_filtering_bound_logger(logging.INFO),
        logger_factory=structlog.WriteLoggerFactory(sys.stdout),
        cache_logger_on_first_use=True,
    )
    logging.basicConfig(level=logging.WARNING, handlers=[RedactingHandler()], force=True)
    logging.captureWarnings(True)


def _get_message_template(record: logging.LogRecord) -> str | None:
    """A message without arguments may be formatted already, so it is dropped."""
    if isinstance(record.msg, str) and (record.args or record.name == UVICORN_LOGGER_NAME):
        return record.msg.partition("\n")[0]
    return None


def _redact_exception(_logger: WrappedLogger, _method_name: str, event: EventDict) -> EventDict:
    """Replace `exc_info` with the type and frames of each exception in the chain, and omit their text."""
    exc_info = event.pop("exc_info", None)
    error = sys.exception() if exc_info is True else exc_info
    chain: list[BaseException] = []
    while isinstance(error, BaseException) and error not in chain:
        chain.append(error)
        error = error.exceptions[0] if isinstance(error, BaseExceptionGroup) else _get_cause(error)
    if chain:
        event["exceptions"] = [{"type": type(item).__name__, "frames": _list_frames(item)} for item in chain]
    return event


def _get_cause(error: BaseException) -> BaseException | None:
    return error.__cause__ or error.__context__


def _list_frames(error: BaseException) -> list[str]:
    return [
        f"{frame.f_globals.get('__name__')}:{line_number} {frame.f_code.co_name}"
        for frame, line_number in walk_tb(error.__traceback__)
    ]
