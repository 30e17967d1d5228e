"""One JSON object a line. Text that can come from a request or a row is never written."""

import logging
import traceback
from collections.abc import Mapping

import structlog
from structlog.typing import ExcInfo

REDACTED = "[redacted]"


class LibraryArgumentFilter(logging.Filter):
    """Redacts the non-numeric arguments of library messages, which quote paths and addresses."""

    def filter(self, record: logging.LogRecord) -> bool:
        if record.name.startswith("cabas."):
            return True
        if isinstance(record.args, Mapping):
            record.args = {name: _redact_value(value) for name, value in record.args.items()}
        elif record.args:
            record.args = tuple(_redact_value(value) for value in record.args)
        return True


def _redact_value(value: object) -> object:
    return value if isinstance(value, int | float) else REDACTED


def describe_exception(exc_info: ExcInfo) -> list[dict[str, object]]:
    """List the type and frames of an exception and its causes. Messages can quote rows."""
    chain: list[BaseException] = []
    exception: BaseException | None = exc_info[1]
    while exception is not None and exception not in chain:
        chain.append(exception)
        exception = exception.__cause__ or exception.__context__
    return [
        {
            "type": f"{type(link).__module__}.{type(link).__qualname__}",
            "frames": [
                f"{frame.f_code.co_filename}:{line_number} in {frame.f_code.co_name}"
                for frame, line_number in traceback.walk_tb(link.__traceback__)
            ],
        }
        for link in chain
    ]


def build_json_formatter() -> logging.Formatter:
    return structlog.stdlib.ProcessorFormatter(
        processors=[
            structlog.contextvars.merge_contextvars,
            structlog.stdlib.add_log_level,
            structlog.stdlib.add_logger_name,
            structlog.processors.TimeStamper(fmt="iso"),
            structlog.processors.ExceptionRenderer(describe_exception),
            structlog.stdlib.ProcessorFormatter.remove_processors_meta,
            structlog.processors.JSONRenderer(),
        ]
    )


def configure_structlog() -> None:
    """Send structlog's events to the handlers of the `LOGGING` setting."""
    structlog.configure(
        processors=[structlog.stdlib.ProcessorFormatter.wrap_for_formatter],
        logger_factory=structlog.stdlib.LoggerFactory(),
        wrapper_class=structlog.make_filtering_bound_logger(logging.INFO),
        cache_logger_on_first_use=True,
    )
