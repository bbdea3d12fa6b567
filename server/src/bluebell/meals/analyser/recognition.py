"""What the analyser saw in a photo, in the heads' labels."""

from dataclasses import dataclass


@dataclass(frozen=True)
class Candidate:
    label: str
    confidence: float


@dataclass(frozen=True)
class RecognisedItem:
    label: str
    confidence: float
    alternatives: tuple[Candidate, ...] = ()
    plate_share: float | None = None
    """The item's fraction of the food's area, or None when it is the whole dish."""


@dataclass(frozen=True)
class Recognition:
    items: tuple[RecognisedItem, ...] = ()
    suggestions: tuple[Candidate, ...] = ()
    """Whole-dish candidates, when `items` is empty or lists separate foods."""
