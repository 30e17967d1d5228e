"""Kombu's filesystem transport, with atomic writes.

The original creates a message file before it writes to it, and the worker stops on an empty one.
"""

from pathlib import Path
from time import time_ns
from typing import Any
from uuid import uuid4

from kombu.transport import filesystem
from kombu.utils.json import dumps


class AtomicChannel(filesystem.Channel):
    def _put(self, queue: str, payload: Any, **kwargs: Any) -> None:  # type: ignore[override]
        partial_path = Path(self.data_folder_out, f"{time_ns()}_{uuid4()}.partial")
        partial_path.write_text(dumps(payload))
        partial_path.rename(partial_path.with_suffix(f".{queue}.msg"))


class AtomicTransport(filesystem.Transport):
    Channel = AtomicChannel
