from fastapi import APIRouter

from bluebell.auth.dependencies import UserWithoutTransaction
from bluebell.dependencies import ContextDependency
from bluebell.meals.analyser.estimates import estimate_meal
from bluebell.meals.analyser.schemas import MealAnalysis, MealAnalysisRequest
from bluebell.meals.analyser.service import recognise_meal

router = APIRouter(tags=["analyser"])


@router.post("/food/analyse")
async def analyse_meal(
    body: MealAnalysisRequest, user: UserWithoutTransaction, context: ContextDependency
) -> MealAnalysis:
    """Estimate the foods in one of the caller's meal photos. Nothing is stored."""
    return estimate_meal(await recognise_meal(context, user.id, body.media_id))
