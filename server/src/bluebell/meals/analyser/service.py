import asyncio
import threading
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from pathlib import Path
from typing import Protocol
from uuid import UUID

import structlog

from bluebell.context import Context, Resource
from bluebell.errors import UnavailableError
from bluebell.meals.analyser.backbone_file import CACHED_BACKBONE_PATH, BackboneFileError
from bluebell.meals.analyser.recognition import Recognition
from bluebell.media.models import Media, MediaPurpose
from bluebell.media.service import get_owned_media
from bluebell.media.storage import get_image_path
from bluebell.settings import Settings

ANALYSIS_TIMEOUT_SEC = 20

logger = structlog.get_logger()


class MealAnalyser(Protocol):
    async def recognise_media(self, context: Context, media: Media) -> Recognition:
        """Raise `BackboneFileError` when the backbone cannot be loaded."""
        ...


def get_backbone_path(settings: Settings) -> Path:
    return settings.meal_backbone_path or CACHED_BACKBONE_PATH


class PipelineAnalyser:
    """Loads one `Pipeline` per CPU thread, at that thread's first photo."""

    def __init__(self) -> None:
        self._thread_state = threading.local()

    async def recognise_media(self, context: Context, media: Media) -> Recognition:
        photo_path = get_image_path(context.settings, media.user_id, media.id)
        return await context.cpu.run(self._recognise_photo, get_backbone_path(context.settings), photo_path)

    def _recognise_photo(self, backbone_path: Path, photo_path: Path) -> Recognition:
        # Imported here, so that NumPy and LiteRT take no memory in a process that analyses no photo.
        from bluebell.meals.analyser.pipeline import Pipeline

        pipeline: Pipeline = getattr(self._thread_state, "pipeline", None) or Pipeline(backbone_path)
        self._thread_state.pipeline = pipeline
        return pipeline.recognise_photo(photo_path)


@asynccontextmanager
async def open_analyser(_context: Context) -> AsyncIterator[MealAnalyser]:
    yield PipelineAnalyser()


ANALYSER = Resource(open_analyser)


async def recognise_meal(context: Context, user_id: UUID, media_id: UUID) -> Recognition:
    async with context.begin() as session:
        media = await get_owned_media(session, user_id, media_id, MediaPurpose.MEAL)
    try:
        async with asyncio.timeout(ANALYSIS_TIMEOUT_SEC):
            return await context.get_resource(ANALYSER).recognise_media(context, media)
    except TimeoutError as error:
        raise UnavailableError(
            "analysis_timeout", f"The analysis exceeded {ANALYSIS_TIMEOUT_SEC} s"
        ) from error
    except BackboneFileError as error:
        logger.error("meal_backbone_unavailable", reason=str(error))
        raise UnavailableError(
            "analyser_unavailable", "Run `bluebell download-backbone` or set MEAL_BACKBONE_PATH"
        ) from error
