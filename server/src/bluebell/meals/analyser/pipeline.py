from pathlib import Path

from bluebell.meals.analyser.backbone import Backbone, read_input_image
from bluebell.meals.analyser.heads import CELL_HEAD_PATH, DISH_HEAD_PATH, CellHead, DishHead
from bluebell.meals.analyser.recognition import Recognition
from bluebell.meals.analyser.rules import decide_recognition


class Pipeline:
    """The backbone, both heads and the list rule. Not thread-safe."""

    def __init__(self, backbone_path: Path) -> None:
        self.backbone = Backbone(backbone_path)
        self._dish_head = DishHead.load(DISH_HEAD_PATH)
        self._cell_head = CellHead.load(CELL_HEAD_PATH)

    def recognise_photo(self, photo_path: Path) -> Recognition:
        features = self.backbone.extract_features(read_input_image(photo_path))
        return decide_recognition(
            self._dish_head.predict_confidences(features), self._cell_head.predict_probabilities(features)
        )
