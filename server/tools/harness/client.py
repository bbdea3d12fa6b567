"""A keep-alive HTTP client that adds as little as possible to the time that it measures."""

import json
from collections.abc import Iterable, Mapping
from dataclasses import dataclass, field
from http.client import HTTPConnection
from time import perf_counter
from typing import Any
from urllib.parse import urlsplit
from uuid import UUID, uuid4

from pydantic_core import to_json

LOOPBACK_HOST = "127.0.0.1"
RESPONSE_TIMEOUT_SEC = 30


@dataclass(frozen=True)
class Request:
    method: str
    path: str
    # An iterable is sent with chunked transfer encoding.
    body: bytes | Iterable[bytes] | None = None
    headers: Mapping[str, str] = field(default_factory=dict)


def build_download_request(url: str, headers: Mapping[str, str] | None = None) -> Request:
    """Request a URL that the API returned. It needs no session."""
    return Request("GET", urlsplit(url)._replace(scheme="", netloc="").geturl(), headers=headers or {})


@dataclass(frozen=True)
class Response:
    status: int
    body: bytes
    duration_ms: float


@dataclass(frozen=True)
class Member:
    """A signed-in account."""

    id: UUID
    token: str

    def build_request(self, method: str, path: str, body: object = None) -> Request:
        content = None if body is None else to_json(body)
        return self.build_raw_request(method, path, content, "application/json")

    def build_raw_request(
        self, method: str, path: str, body: bytes | Iterable[bytes] | None, content_type: str
    ) -> Request:
        headers = {"Authorization": f"Bearer {self.token}", "Content-Type": content_type}
        return Request(method, path, body, headers)

    def build_push(self, record_type: str, records: Iterable[object]) -> Request:
        return self.build_request("PUT", f"/sync/{record_type}", {"records": list(records)})

    def build_upload(self, image: bytes, purpose: str = "meal") -> Request:
        boundary = uuid4().hex
        part_start = f"--{boundary}\r\nContent-Disposition: form-data; name="
        head = (
            f'{part_start}"id"\r\n\r\n{uuid4()}\r\n'
            f'{part_start}"purpose"\r\n\r\n{purpose}\r\n'
            f'{part_start}"file"; filename="image"\r\n\r\n'
        )
        body = head.encode() + image + f"\r\n--{boundary}--\r\n".encode()
        return self.build_raw_request("POST", "/media", body, f"multipart/form-data; boundary={boundary}")


class UnexpectedStatusError(Exception):
    def __init__(self, request: Request, response: Response) -> None:
        super().__init__(
            f"{request.method} {request.path} returned {response.status}: {response.body[:300]!r}"
        )


class Client:
    """One connection, for one thread. It reconnects at the first request after a failure."""

    def __init__(self, port: int) -> None:
        self._connection = HTTPConnection(LOOPBACK_HOST, port, timeout=RESPONSE_TIMEOUT_SEC)

    def send_request(self, request: Request) -> Response:
        start_time = perf_counter()
        try:
            self._connection.request(request.method, request.path, request.body, request.headers)
            response = self._connection.getresponse()
            body = response.read()
        except Exception:
            self.close()
            raise
        return Response(response.status, body, (perf_counter() - start_time) * 1000)

    def require_success(self, request: Request) -> Response:
        response = self.send_request(request)
        if response.status >= 300:
            raise UnexpectedStatusError(request, response)
        return response

    def fetch_json(self, request: Request) -> Any:
        return json.loads(self.require_success(request).body or "null")

    def close(self) -> None:
        self._connection.close()
