import asyncio

import pytest

from bluebell.meals.analyser import service
from bluebell.meals.analyser.recognition import Recognition
from bluebell.meals.analyser.service import ANALYSER
from dev.meal_analyser import Outcome, SwitchableAnalyser
from tests.media.helpers import upload_photo


@pytest.fixture
def outcomes(context, monkeypatch):
    analyser = SwitchableAnalyser()
    monkeypatch.setitem(context.resources, ANALYSER, analyser)
    return analyser.outcomes


async def analyse_new_photo(member, purpose="meal"):
    return await member.post("/food/analyse", json={"mediaId": await upload_photo(member, purpose)})


async def test_dish_has_a_typical_portion_and_nutrients_for_rescaling(member, outcomes):
    outcomes[member.id] = Outcome.DISH

    [item] = (await analyse_new_photo(member)).json()["items"]

    assert (item["label"], item["foodId"], item["grams"]) == ("pasta", "pasta_with_sauce", 280)
    assert item["kcal"] == round(item["per100g"]["kcal"] * 2.8)
    assert [alternative["label"] for alternative in item["alternatives"]] == [
        "lasagna",
        "noodle_soup",
        "paella",
    ]


async def test_grams_of_a_listed_item_follow_its_share_of_the_plate(member, outcomes):
    outcomes[member.id] = Outcome.PLATE

    items = (await analyse_new_photo(member)).json()["items"]

    assert {item["label"]: item["grams"] for item in items} == {
        "chicken": 130,
        "plain_rice": 145,
        "broccoli": 70,
    }


async def test_unrecognised_photo_has_suggestions_and_no_items(member, outcomes):
    outcomes[member.id] = Outcome.UNRECOGNISED

    analysis = (await analyse_new_photo(member)).json()

    assert analysis["items"] == []
    assert [suggestion["name"] for suggestion in analysis["suggestions"]] == [
        "Soup",
        "Chicken curry",
        "Porridge",
    ]


async def test_another_member_cannot_analyse_the_photo(member, other_member):
    response = await other_member.post("/food/analyse", json={"mediaId": await upload_photo(member)})

    assert (response.status_code, response.json()["code"]) == (404, "media_not_found")


async def test_photo_with_another_purpose_is_not_analysed(member):
    assert (await analyse_new_photo(member, "post")).status_code == 404


@pytest.mark.parametrize("content", [None, b"another model"])
async def test_missing_or_wrong_backbone_gives_503(member, context, monkeypatch, tmp_path, content):
    path = tmp_path / "backbone.tflite"
    if content:
        path.write_bytes(content)
    monkeypatch.setattr(context.settings, "meal_backbone_path", path)

    response = await analyse_new_photo(member)

    assert (response.status_code, response.json()["code"]) == (503, "analyser_unavailable")


async def test_analysis_past_the_deadline_gives_a_timeout_error(member, context, monkeypatch):
    class BlockedAnalyser:
        async def recognise_media(self, context, media):
            await asyncio.Event().wait()

    monkeypatch.setitem(context.resources, ANALYSER, BlockedAnalyser())
    monkeypatch.setattr(service, "ANALYSIS_TIMEOUT_SEC", 0)

    response = await analyse_new_photo(member)

    assert (response.status_code, response.json()["code"]) == (503, "analysis_timeout")


@pytest.mark.real_commits
async def test_no_connection_is_held_during_the_analysis(member, context, monkeypatch):
    connection_counts = []

    class CountingAnalyser:
        async def recognise_media(self, context, media):
            connection_counts.append(context.engine.pool.checkedout())
            return Recognition()

    monkeypatch.setitem(context.resources, ANALYSER, CountingAnalyser())

    await analyse_new_photo(member)

    assert connection_counts == [0]
