"""Parse a cover description: `VESSEL; STEP; ...; props NAME...`.

A step is `ARRANGEMENT NAME... [xCOUNT] [at REGION] [with TOPPING...]`, and a name is a piece or a sauce.
"""

import re
from dataclasses import dataclass

STEP_PATTERN = re.compile(
    r"(?P<arrangement>[a-z]+)(?P<names>( [a-z_]+)*?)( x(?P<count>\d+))?"
    r"( at (?P<region>[a-z_]+))?( with (?P<toppings>[a-z_ ]+))?"
)


@dataclass(frozen=True)
class Step:
    arrangement: str
    names: tuple[str, ...]
    count: int = 1
    region: str | None = None
    toppings: tuple[str, ...] = ()


@dataclass(frozen=True)
class CoverDescription:
    vessel: str
    steps: tuple[Step, ...]
    props: tuple[str, ...]


def parse_step(text: str) -> Step:
    match = STEP_PATTERN.fullmatch(text)
    if match is None:
        raise ValueError(
            f"text must read 'ARRANGEMENT NAME... [xN] [at REGION] [with NAME...]', got {text!r}"
        )
    return Step(
        arrangement=match["arrangement"],
        names=tuple(match["names"].split()),
        count=int(match["count"] or 1),
        region=match["region"],
        toppings=tuple((match["toppings"] or "").split()),
    )


def parse_description(text: str) -> CoverDescription:
    vessel, *clauses = text.split("; ")
    *steps, props = (parse_step(clause) for clause in clauses)
    if props.arrangement != "props":
        raise ValueError(f"text must end with a props clause, got {text!r}")
    return CoverDescription(vessel, tuple(steps), props.names)
