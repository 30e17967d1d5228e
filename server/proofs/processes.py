import os
import signal
import socket
import subprocess
from collections.abc import Callable, Iterator
from contextlib import ExitStack, contextmanager, suppress
from dataclasses import dataclass, field
from pathlib import Path
from time import monotonic, sleep

HOST = "127.0.0.1"


def find_free_ports(count: int) -> list[int]:
    with ExitStack() as cleanup:
        listeners = [cleanup.enter_context(socket.create_server((HOST, 0))) for _ in range(count)]
        return [listener.getsockname()[1] for listener in listeners]


def is_port_open(port: int) -> bool:
    with socket.socket() as client:
        return client.connect_ex((HOST, port)) == 0


def wait_until(predicate: Callable[[], object], description: str, *, timeout: float = 120) -> None:
    deadline = monotonic() + timeout
    while not predicate():
        if monotonic() > deadline:
            raise TimeoutError(f"Waited {timeout} s for {description}.")
        sleep(0.1)


@dataclass
class Service:
    """A child process in a process group of its own. Its output goes to `log_path`."""

    command: list[str]
    log_path: Path
    port: int | None = None
    working_directory: Path | None = None
    environment: dict[str, str] | None = None
    user: str | None = None
    _process: subprocess.Popen[bytes] | None = field(default=None, init=False)

    def start(self) -> None:
        with self.log_path.open("ab") as log_file:
            self._process = subprocess.Popen(
                self.command,
                cwd=self.working_directory or self.log_path.parent,
                env=self.environment,
                user=self.user,
                stdin=subprocess.DEVNULL,
                stdout=log_file,
                stderr=subprocess.STDOUT,
                start_new_session=True,
            )

    def wait_until_listening(self) -> None:
        wait_until(self._is_listening, f"{self.log_path.stem} to listen")

    def _is_listening(self) -> bool:
        if not self.is_running():
            raise RuntimeError(f"{self.log_path.stem} exited:\n{self.read_log()[-3000:]}")
        return self.port is None or is_port_open(self.port)

    def is_running(self) -> bool:
        return self._process is not None and self._process.poll() is None

    def kill(self, signal_number: int = signal.SIGKILL) -> None:
        if self._process is None:
            return
        with suppress(ProcessLookupError):
            os.killpg(self._process.pid, signal_number)
        self._process.wait(timeout=60)
        self._process = None

    def read_log(self) -> str:
        return self.log_path.read_text(errors="replace")


@contextmanager
def kill_service(service: Service) -> Iterator[None]:
    """Kill `service`, and start it again at the end of the block."""
    service.kill()
    yield
    service.start()
    service.wait_until_listening()
