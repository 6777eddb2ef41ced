"""A local HTTP stand-in for an OpenAI-compatible model server."""

import json
import threading
from contextlib import contextmanager, suppress
from http.server import BaseHTTPRequestHandler, HTTPServer


def encode_completion(content):
    """Return a chat completion body whose message is `content`, JSON-encoded unless a str."""
    text = content if isinstance(content, str) else json.dumps(content)
    return json.dumps({"choices": [{"message": {"role": "assistant", "content": text}}]}).encode()


@contextmanager
def serve_model_reply(body, *, status=200, byte_delay_seconds=0):
    """Answer every POST with `body`. Yields the server, which has `url` and `requests`."""
    stop_event = threading.Event()

    class Handler(BaseHTTPRequestHandler):
        def do_POST(self):
            request_body = self.rfile.read(int(self.headers["Content-Length"]))
            server.requests.append({"path": self.path, "body": json.loads(request_body)})
            self.send_response(status)
            self.send_header("Content-Length", str(len(body)))
            self.end_headers()
            chunk_size = 1 if byte_delay_seconds else max(len(body), 1)
            with suppress(ConnectionError):
                for offset in range(0, len(body), chunk_size):
                    stop_event.wait(byte_delay_seconds)
                    self.wfile.write(body[offset : offset + chunk_size])

        def log_message(self, *arguments):
            """Suppress the access log."""

    with HTTPServer(("127.0.0.1", 0), Handler) as server:
        server.url = f"http://127.0.0.1:{server.server_port}"
        server.requests = []
        thread = threading.Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01})
        thread.start()
        try:
            yield server
        finally:
            stop_event.set()
            server.shutdown()
            thread.join()
