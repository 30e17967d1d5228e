from contextlib import contextmanager
from http.server import BaseHTTPRequestHandler, HTTPServer
from threading import Thread


class RecordingHandler(BaseHTTPRequestHandler):
    def handle_request(self):
        body = self.rfile.read(int(self.headers.get("Content-Length", 0)))
        self.server.requests.append((self.path, body))
        if self.server.status_code:
            self.send_response(self.server.status_code)
            self.end_headers()

    do_GET = do_POST = handle_request  # noqa: N815 - names of the base class


@contextmanager
def run_http_stub(*, status_code):
    """Yield a loopback server that records (path, body) in `requests`.

    Setting its `status_code` to None makes it close connections without a response.
    """
    with HTTPServer(("127.0.0.1", 0), RecordingHandler) as server:
        server.requests = []
        server.status_code = status_code
        server.url = f"http://127.0.0.1:{server.server_port}"
        Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
        try:
            yield server
        finally:
            server.shutdown()
