"""The time and memory that refusing each input limit takes. Run with `python -m tools.limits`."""

import time
from collections.abc import Iterator
from concurrent.futures import ThreadPoolExecutor
from contextlib import closing
from dataclasses import replace
from io import BytesIO
from uuid import uuid4

from PIL import Image

from bluebell.body_limit import MAX_JSON_BODY_BYTES, MEGABYTE
from bluebell.media.router import MAX_IMAGE_BYTES
from bluebell.records import MAX_RECORDS_PER_REQUEST
from bluebell.videos.admin.router import MAX_UPLOAD_BYTES
from bluebell.walks.schemas import MAX_ROUTE_POINTS, MAX_TRACK_POINTS
from dev.logins import LoginKind
from tools.harness import records
from tools.harness.client import Client, Member, Request, UnexpectedStatusError
from tools.harness.deployment import HttpServer, open_scratch_deployment
from tools.harness.report import Report

MAX_REFUSAL_SEC = 1
SAMPLE_INTERVAL_SEC = 0.002
REFUSAL_STATUSES = (413, 422)


class ChunkedBody:
    """`prefix`, then filler until just past `limit_bytes`."""

    def __init__(self, limit_bytes: int, prefix: bytes = b"") -> None:
        self._limit_bytes = limit_bytes
        self._prefix = prefix
        # When the limit was reached. A server cannot refuse a chunked body before then.
        self.limit_time = 0.0

    def __iter__(self) -> Iterator[bytes]:
        yield self._prefix
        for _ in range(self._limit_bytes // MEGABYTE):
            yield b" " * MEGABYTE
        self.limit_time = time.perf_counter()
        yield b" " * MEGABYTE


def _create_oversized_png() -> bytes:
    output = BytesIO()
    Image.new("1", (9000, 9000)).save(output, "PNG")
    return output.getvalue()


def _build_requests(admin: Member) -> dict[str, Request]:
    now = records.get_now()
    push = admin.build_request("PUT", "/sync/water")
    image = admin.build_upload(b" " * (MAX_IMAGE_BYTES + MEGABYTE))
    assert isinstance(image.body, bytes)
    video = admin.build_raw_request(
        "PUT", f"/admin/videos/{uuid4()}/file?title=Long", None, "application/octet-stream"
    )
    water = [records.build_water(now) for _ in range(MAX_RECORDS_PER_REQUEST + 1)]
    return {
        "JSON body": replace(push, body=b" " * (MAX_JSON_BODY_BYTES + 1)),
        "JSON body, chunked": replace(push, body=ChunkedBody(MAX_JSON_BODY_BYTES)),
        "Image bytes": image,
        "Image bytes, chunked": replace(image, body=ChunkedBody(MAX_IMAGE_BYTES, image.body[:1000])),
        "Image pixels": admin.build_upload(_create_oversized_png()),
        "Video bytes": replace(video, headers={**video.headers, "Content-Length": str(MAX_UPLOAD_BYTES + 1)}),
        "Video bytes, chunked": replace(video, body=ChunkedBody(MAX_UPLOAD_BYTES)),
        "Records per push": admin.build_push("water", water),
        "Points per route": admin.build_push("route", [records.build_route(now, MAX_ROUTE_POINTS + 1)]),
        "Points per track": admin.build_push("walk", [records.build_walk(now, MAX_TRACK_POINTS + 1)]),
        "A full track of invalid points": admin.build_push(
            "walk", [records.build_walk(now) | {"track": [{}] * MAX_TRACK_POINTS}]
        ),
    }


def _measure_refusal(report: Report, api: HttpServer, name: str, request: Request) -> None:
    start_mib = peak_mib = api.get_resident_mib()
    with closing(Client(api.port)) as client, ThreadPoolExecutor(1) as executor:
        start_time = time.perf_counter()
        pending_response = executor.submit(client.send_request, request)
        while not pending_response.done():
            peak_mib = max(peak_mib, api.get_resident_mib())
            time.sleep(SAMPLE_INTERVAL_SEC)
    if isinstance(request.body, ChunkedBody):
        start_time = request.body.limit_time
    duration_sec = time.perf_counter() - start_time
    response = pending_response.result()
    if response.status not in REFUSAL_STATUSES:
        raise UnexpectedStatusError(request, response)
    report.add_result(
        name, duration_sec, MAX_REFUSAL_SEC, status=response.status, added_mib=peak_mib - start_mib
    )


def measure_limits() -> None:
    report = Report()
    with open_scratch_deployment() as deployment:
        api = deployment.start_api()
        requests = _build_requests(deployment.create_member(LoginKind.COACH))
        api.wait_until_serving()
        for name, request in requests.items():
            _measure_refusal(report, api, name, request)
    report.print_summary()


if __name__ == "__main__":
    measure_limits()
