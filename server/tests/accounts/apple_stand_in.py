"""A local HTTP stand-in for the token and revocation endpoints of Sign in with Apple."""

import json
import threading
from contextlib import contextmanager
from http.server import BaseHTTPRequestHandler, HTTPServer
from urllib.parse import parse_qsl

REFRESH_TOKEN = "refresh-token"


class AppleHandler(BaseHTTPRequestHandler):
    def do_POST(self):
        body = self.rfile.read(int(self.headers["Content-Length"])).decode()
        form = self.server.forms_by_path[self.path] = dict(parse_qsl(body))
        if self.path == self.server.failing_path:
            self.send_reply(503)
        elif self.path == "/auth/revoke":
            self.send_reply(200)
        elif id_token := self.server.id_tokens_by_code.pop(form["code"], None):
            self.send_reply(200, {"id_token": id_token, "refresh_token": REFRESH_TOKEN})
        else:
            self.send_reply(400, {"error": "invalid_grant"})

    def send_reply(self, status, body=None):
        self.send_response(status)
        self.end_headers()
        self.wfile.write(json.dumps(body).encode() if body else b"")

    def log_message(self, *arguments):
        """Suppress the access log."""


@contextmanager
def serve_apple_api():
    """Yield the server. It accepts each code of `id_tokens_by_code` once."""
    with HTTPServer(("127.0.0.1", 0), AppleHandler) as server:
        server.url = f"http://127.0.0.1:{server.server_port}"
        server.id_tokens_by_code = {}
        server.forms_by_path = {}
        server.failing_path = None
        thread = threading.Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01})
        thread.start()
        try:
            yield server
        finally:
            server.shutdown()
            thread.join()
