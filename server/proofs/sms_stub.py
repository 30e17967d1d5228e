"""A stand-in for Kannel's `sendsms` interface. The `kannel` proof runs the real one."""

from http import HTTPStatus
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from urllib.parse import parse_qsl, urlsplit

from proofs.processes import HOST


class SendSmsHandler(BaseHTTPRequestHandler):
    server: "SmsStub"
    timeout = 60

    def do_GET(self) -> None:
        if self.server.is_stalled:
            self.rfile.read()  # Returns when the client times out and closes the connection.
            self.server.timeout_count += 1
            return
        query = dict(parse_qsl(urlsplit(self.path).query))
        self.server.messages.append((query["to"], query["text"]))
        self.send_response_only(HTTPStatus.ACCEPTED)
        self.end_headers()


class SmsStub(ThreadingHTTPServer):
    def __init__(self) -> None:
        super().__init__((HOST, 0), SendSmsHandler)
        self.messages: list[tuple[str, str]] = []
        self.is_stalled = False
        self.timeout_count = 0

    def list_bodies(self, phone: str) -> list[str]:
        return [body for to, body in self.messages if to == phone]
