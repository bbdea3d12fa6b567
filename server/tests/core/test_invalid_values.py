"""Every field of a valid request is replaced in turn by a value that cannot be stored."""

import json
from datetime import UTC, datetime
from uuid import uuid4

import pytest
from pydantic_core import to_jsonable_python

from dev.logins import create_profile_input
from tools.harness import records

NOW = datetime(2027, 1, 11, 9, tzinfo=UTC)
RECORDS = {
    "food": records.build_food(NOW),
    "my_food": records.build_my_food(NOW),
    "water": records.build_water(NOW),
    "steps": records.build_steps(NOW),
    "fast": records.build_fast(NOW),
    "weight": records.build_weight(NOW),
    "workout": records.build_workout(NOW, uuid4()),
    "route": records.build_route(NOW, point_count=2),
    "walk": records.build_walk(NOW, point_count=1),
}
REQUESTS = [
    *(("PUT", f"/sync/{name}", {"records": [record]}) for name, record in RECORDS.items()),
    ("PUT", "/me/profile", create_profile_input("Tester")),
    ("POST", "/posts", {"id": uuid4(), "text": "Hello"}),
    ("POST", f"/posts/{uuid4()}/comments", {"id": uuid4(), "text": "Hello"}),
    ("POST", f"/posts/{uuid4()}/reports", {"reason": "spam"}),
    ("POST", f"/live-sessions/{uuid4()}/questions", {"id": uuid4(), "text": "Hello"}),
    ("POST", "/auth/verify", {"email": "maya@example.com", "code": "123456"}),
]
INVALID_NUMBERS = [float("nan"), float("inf"), 10**30]
INVALID_VALUES_BY_TYPE = {str: ["a\x00b"], int: INVALID_NUMBERS, float: INVALID_NUMBERS}


def generate_invalid_copies(value):
    """Yield the keys that lead to one replaced field, and the copy of `value` that has it."""
    if isinstance(value, dict):
        for key, item in value.items():
            for keys, copy in generate_invalid_copies(item):
                yield [key, *keys], value | {key: copy}
    elif isinstance(value, list):
        for keys, copy in generate_invalid_copies(value[0]):
            yield ["0", *keys], [copy, *value[1:]]
    else:
        yield from (([], invalid_value) for invalid_value in INVALID_VALUES_BY_TYPE.get(type(value), []))


def get_refused_path(response):
    return response.json()["fields"][0]["path"] if response.status_code == 422 else None


@pytest.mark.parametrize(("method", "path", "body"), REQUESTS, ids=range(len(REQUESTS)))
async def test_nul_nan_and_huge_numbers_are_refused_by_field_name(member, method, path, body):
    for keys, invalid_body in generate_invalid_copies(to_jsonable_python(body, by_alias=True)):
        response = await member.request(
            method, path, content=json.dumps(invalid_body), headers={"Content-Type": "application/json"}
        )

        assert get_refused_path(response) == ".".join(keys), invalid_body


@pytest.mark.parametrize("path", ["/foods", "/videos", "/recipes", "/admin/videos", "/admin/recipes"])
@pytest.mark.parametrize(("name", "value"), [("query", "a\x00b"), ("cursor", "a\x00b"), ("limit", 10**30)])
async def test_invalid_query_parameter_is_refused_by_name(admin, path, name, value):
    assert get_refused_path(await admin.get(path, params={name: value})) == name


@pytest.mark.parametrize("time_zone", ["Mars/Olympus_Mons", "../../etc/passwd", "Europe", ""])
async def test_unknown_time_zone_is_refused_by_field_name(member, time_zone):
    assert get_refused_path(await member.patch("/me/profile", json={"timeZone": time_zone})) == "timeZone"
