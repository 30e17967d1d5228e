"""The processes of a deployment, with production settings, on scratch PostgreSQL and Redis."""

import os
import secrets
import shutil
import subprocess
import sys
from collections.abc import Iterator
from contextlib import ExitStack, contextmanager
from pathlib import Path
from tempfile import TemporaryDirectory
from threading import Thread

from cryptography.fernet import Fernet

from proofs.postgresql import ScratchPostgresql
from proofs.processes import HOST, Service, find_free_ports
from proofs.sms_stub import SmsStub

SERVER_DIRECTORY = Path(__file__).resolve().parent.parent
# What deploy/Dockerfile copies, with manage.py.
RELEASE_PACKAGES = ("cabas", "config")
GUNICORN_ARGUMENTS = "gunicorn --config=config/gunicorn.conf.py --workers=2"
UVICORN_ARGUMENTS = "uvicorn config.asgi:application --lifespan=off"


class Stack:
    def __init__(self, directory: Path, sms: SmsStub) -> None:
        database_port, redis_port, self.live_port, *self.http_ports = find_free_ports(5)
        self.directory = directory
        self.release_directory = directory / "release"
        self.sms = sms
        self.postgresql = ScratchPostgresql(directory, database_port)
        self.redis = Service(
            command=["redis-server", "--bind", HOST, "--port", str(redis_port), "--save", ""],
            log_path=directory / "redis.log",
            port=redis_port,
        )
        self.environment = self._build_environment()
        self.http_servers = [
            self._build_service(f"http-{port}", f"{GUNICORN_ARGUMENTS} --bind={HOST}:{port}", port)
            for port in self.http_ports
        ]
        live_arguments = f"{UVICORN_ARGUMENTS} --host={HOST} --port={self.live_port}"
        self.live = self._build_service("live", live_arguments, self.live_port)
        self.worker = self._build_service(
            "worker", "celery --quiet --app=config worker --concurrency=2"
        )
        self.beat = self._build_service("beat", "celery --quiet --app=config beat")
        self.application_services = [*self.http_servers, self.live, self.worker, self.beat]

    def _build_environment(self) -> dict[str, str]:
        return {
            "PATH": os.environ["PATH"],
            "DJANGO_SETTINGS_MODULE": "config.settings",
            "SECRET_KEY": secrets.token_urlsafe(50),
            "ENCRYPTION_KEYS": Fernet.generate_key().decode(),
            "PHONE_HASH_KEY": secrets.token_urlsafe(50),
            "PUBLIC_URL": f"https://{HOST}:{self.http_ports[0]}",
            "DATABASE_URL": self.postgresql.get_url(),
            "REDIS_URL": f"redis://{HOST}:{self.redis.port}/0",
            "MEDIA_ROOT": str(self.directory / "media"),
            "KANNEL_URL": f"http://{HOST}:{self.sms.server_port}",
            "KANNEL_USERNAME": "cabas",
            "KANNEL_PASSWORD": secrets.token_hex(16),
            "EMAIL_URL": "dummymail://",
            "PAYOUT_IBAN": "FR1420041010050500013M02606",
            "OPERATOR_NAME": "Cabas Proof SAS",
            "OPERATOR_ADDRESS": "1 quai de la Fosse, 44000 Nantes",
            "OPERATOR_EMAIL": "contact@proof.example",
        }

    def _build_service(self, name: str, arguments: str, port: int | None = None) -> Service:
        return Service(
            command=[sys.executable, "-m", *arguments.split()],
            log_path=self.directory / f"{name}.log",
            port=port,
            working_directory=self.release_directory,
            environment=self.environment,
        )

    def copy_release(self) -> None:
        for package in RELEASE_PACKAGES:
            shutil.copytree(SERVER_DIRECTORY / package, self.release_directory / package)
        shutil.copy(SERVER_DIRECTORY / "manage.py", self.release_directory)

    def run_management_command(self, *arguments: str, **environment_overrides: str) -> None:
        subprocess.run(
            [sys.executable, "manage.py", *arguments],
            cwd=self.release_directory,
            env=self.environment | environment_overrides,
            stdout=subprocess.DEVNULL,
            check=True,
            timeout=240,
        )

    def read_application_logs(self) -> str:
        return "".join(service.read_log() for service in self.application_services)

    def print_errors(self) -> None:
        lines = self.read_application_logs().splitlines()
        for line in [line for line in lines if '"level": "error"' in line][-10:]:
            print(line, file=sys.stderr)


@contextmanager
def run_production_stack() -> Iterator[Stack]:
    with ExitStack() as cleanup:
        directory = Path(cleanup.enter_context(TemporaryDirectory(prefix="cabas-proof-")))
        directory.chmod(0o711)  # PostgreSQL can run as another user.
        sms = cleanup.enter_context(SmsStub())
        Thread(target=sms.serve_forever).start()
        cleanup.callback(sms.shutdown)
        stack = Stack(directory, sms)
        stack.copy_release()

        stack.postgresql.create_cluster()
        cleanup.callback(stack.postgresql.crash)
        stack.postgresql.start()
        services = [stack.redis, *stack.application_services]
        for service in services:
            cleanup.callback(service.kill)
        stack.redis.start()
        stack.run_management_command("migrate")
        for service in stack.application_services:
            service.start()
        for service in services:
            service.wait_until_listening()
        try:
            yield stack
        except Exception:
            stack.print_errors()
            raise
