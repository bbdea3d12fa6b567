import sys
from pathlib import Path
from typing import Annotated

import typer

from bluebell.meals.analyser.backbone_file import (
    CACHED_BACKBONE_PATH,
    BackboneFileError,
    download_backbone_file,
)

BackbonePathOption = Annotated[Path, typer.Option(envvar="MEAL_BACKBONE_PATH")]


def download_backbone(backbone_path: BackbonePathOption = CACHED_BACKBONE_PATH) -> None:
    """Download the meal analyser's backbone and check its SHA-256."""
    try:
        download_backbone_file(backbone_path)
    except BackboneFileError as error:
        sys.exit(str(error))
    print(f"The meal backbone is at {backbone_path}")
