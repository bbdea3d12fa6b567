"""The backbone's download, and a stand-in analyser that an account can switch on for itself."""

import sys
from enum import StrEnum
from uuid import UUID

from fastapi import APIRouter

from bluebell.auth.dependencies import CurrentUser
from bluebell.context import Context, StandIns
from bluebell.dependencies import ContextDependency
from bluebell.meals.analyser.backbone_file import (
    BackboneFileError,
    download_backbone_file,
    read_backbone_file,
)
from bluebell.meals.analyser.recognition import Candidate, RecognisedItem, Recognition
from bluebell.meals.analyser.service import ANALYSER, PipelineAnalyser, get_backbone_path
from bluebell.media.models import Media
from bluebell.schemas import RequestSchema
from bluebell.settings import Settings


class Outcome(StrEnum):
    REAL = "real"
    DISH = "dish"
    PLATE = "plate"
    UNRECOGNISED = "unrecognised"
    TIMEOUT = "timeout"
    UNAVAILABLE = "unavailable"


DISH_ALTERNATIVES = (Candidate("lasagna", 0.05), Candidate("noodle_soup", 0.03), Candidate("paella", 0.01))
RECOGNITIONS = {
    Outcome.DISH: Recognition(items=(RecognisedItem("pasta", 0.87, DISH_ALTERNATIVES),)),
    Outcome.PLATE: Recognition(
        items=(
            RecognisedItem("chicken", 0.82, (Candidate("pork", 0.2), Candidate("steak", 0.08)), 0.4),
            RecognisedItem("plain_rice", 0.91, (Candidate("potatoes", 0.04),), 0.35),
            RecognisedItem("broccoli", 0.95, (Candidate("green_beans", 0.02),), 0.25),
        ),
        suggestions=(Candidate("rice_bowl", 0.31), Candidate("curry", 0.12)),
    ),
    Outcome.UNRECOGNISED: Recognition(
        suggestions=(Candidate("soup", 0.31), Candidate("curry", 0.22), Candidate("porridge", 0.1))
    ),
}


class SwitchableAnalyser(PipelineAnalyser):
    """The real analyser, except for the accounts in `outcomes`."""

    def __init__(self) -> None:
        super().__init__()
        self.outcomes: dict[UUID, Outcome] = {}

    async def recognise_media(self, context: Context, media: Media) -> Recognition:
        match self.outcomes.get(media.user_id, Outcome.REAL):
            case Outcome.REAL:
                return await super().recognise_media(context, media)
            case Outcome.TIMEOUT:
                raise TimeoutError
            case Outcome.UNAVAILABLE:
                raise BackboneFileError("The stand-in's outcome is unavailable")
            case outcome:
                return RECOGNITIONS[outcome]


class OutcomeRequest(RequestSchema):
    outcome: Outcome


router = APIRouter(prefix="/dev", include_in_schema=False)


@router.put("/analyser", status_code=204)
async def set_analyser_outcome(body: OutcomeRequest, user: CurrentUser, context: ContextDependency) -> None:
    analyser: SwitchableAnalyser = context.resources[ANALYSER]
    analyser.outcomes[user.id] = body.outcome


def prepare_meal_analyser(settings: Settings) -> StandIns:
    return {ANALYSER: SwitchableAnalyser()}


def ensure_backbone(settings: Settings) -> None:
    """Download the backbone unless MEAL_BACKBONE_PATH is set. Print one line if it is not usable."""
    path = get_backbone_path(settings)
    try:
        if settings.meal_backbone_path is None:
            download_backbone_file(path)
        read_backbone_file(path)
    except BackboneFileError as error:
        print(f"Meal analysis is off. {error}. Set MEAL_BACKBONE_PATH to the model file.", file=sys.stderr)
