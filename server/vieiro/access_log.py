"""Keeps query strings, which hold positions and search terms, out of uvicorn's logs."""

import logging

# uvicorn logs WebSocket requests to its error logger.
REQUEST_LOGGER_NAMES = ("uvicorn.access", "uvicorn.error")


def remove_query_string(record: logging.LogRecord) -> bool:
    """Keeps the arguments apart, because uvicorn's formatter unpacks them."""
    if isinstance(record.args, tuple):
        record.args = tuple(
            value.partition("?")[0] if isinstance(value, str) and value.startswith("/") else value
            for value in record.args
        )
    return True


def install_access_log_filter() -> None:
    for name in REQUEST_LOGGER_NAMES:
        logging.getLogger(name).addFilter(remove_query_string)
