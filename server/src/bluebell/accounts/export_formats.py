"""The CSV and GPX files of an export."""

import csv
import io
import json
import re
from collections.abc import Iterable, Mapping, Sequence
from datetime import UTC, datetime
from typing import Any

from gpxpy.gpx import GPX, GPXRoute, GPXRoutePoint, GPXTrack, GPXTrackPoint, GPXTrackSegment

FORMULA_PREFIXES = ("=", "+", "-", "@")
# Text such as "007", "1/2" or "1e5", which a spreadsheet turns into a number, a date or a time.
NUMERIC_TEXT_PATTERN = re.compile(r"[\s$£€(.]*\d[\d\s.,:/%)eE+-]*")

StoredPoint = Mapping[str, Any]


def _format_cell(value: object) -> object:
    if isinstance(value, datetime):
        return value.isoformat()
    if isinstance(value, list | dict):
        return json.dumps(value, ensure_ascii=False, default=str)
    if isinstance(value, str) and (
        value.lstrip().startswith(FORMULA_PREFIXES) or NUMERIC_TEXT_PATTERN.fullmatch(value)
    ):
        # A leading apostrophe stops a spreadsheet from evaluating or converting the text.
        return f"'{value}"
    return value


def encode_csv(column_names: Sequence[str], rows: Iterable[Iterable[object]]) -> bytes:
    """Return UTF-8 with a byte order mark, without which Excel misreads non-Latin text."""
    text = io.StringIO()
    # Quoting all text keeps a semicolon inside one cell in locales where it is the list separator.
    writer = csv.writer(text, quoting=csv.QUOTE_NONNUMERIC)
    writer.writerow(column_names)
    writer.writerows([_format_cell(value) for value in row] for row in rows)
    return text.getvalue().encode("utf-8-sig")


def encode_walk_gpx(track: Sequence[StoredPoint]) -> bytes:
    """Start a new segment after each pause or signal gap, so that no line is drawn across it."""
    gpx_track = GPXTrack()
    for point in track:
        if point.get("break_before") or not gpx_track.segments:
            gpx_track.segments.append(GPXTrackSegment())
        time = datetime.fromtimestamp(point["t"] / 1000, UTC)
        gpx_track.segments[-1].points.append(
            GPXTrackPoint(point["lat"], point["lng"], point.get("ele"), time)
        )
    gpx = GPX()
    gpx.tracks.append(gpx_track)
    return gpx.to_xml().encode()


def encode_route_gpx(points: Sequence[StoredPoint]) -> bytes:
    route = GPXRoute()
    route.points = [GPXRoutePoint(point["lat"], point["lng"], point.get("ele")) for point in points]
    gpx = GPX()
    gpx.routes.append(route)
    return gpx.to_xml().encode()
