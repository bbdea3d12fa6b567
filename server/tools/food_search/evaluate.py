"""Measure food search on a CSV file of queries: `python -m tools.food_search.evaluate [FILE]`."""

import csv
from pathlib import Path
from typing import Annotated

import typer

from bluebell.content.food_table import load_foods
from bluebell.foods.search import FoodIndex

# The search was not tuned to these queries. Add the ones that guide a change to the tests instead.
HELD_OUT_QUERIES_PATH = Path(__file__).with_name("held_out_queries.csv")


def evaluate_search(
    queries_path: Annotated[Path, typer.Argument(exists=True)] = HELD_OUT_QUERIES_PATH,
) -> None:
    """Print each query whose `expected_slug` is not the first result, then top-1 and top-5 counts."""
    index = FoodIndex(load_foods().values())
    with queries_path.open(encoding="utf-8", newline="") as file:
        rows = list(csv.DictReader(file))
    top_1_count = top_5_count = 0
    for row in rows:
        slugs = [food.slug for food in index.search_foods(row["query"])[:5]]
        top_5_count += row["expected_slug"] in slugs
        if slugs[:1] == [row["expected_slug"]]:
            top_1_count += 1
        else:
            typer.echo(f"{row['query']!r}: expected {row['expected_slug']}, got {slugs}")
    typer.echo(f"top-1: {top_1_count}/{len(rows)}, top-5: {top_5_count}/{len(rows)}")


if __name__ == "__main__":
    typer.run(evaluate_search)
