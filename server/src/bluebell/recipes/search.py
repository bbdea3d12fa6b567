"""Turns a query into terms that tolerate plurals, prefixes, synonyms and typos."""

from collections.abc import Collection
from dataclasses import dataclass

from rapidfuzz import process
from rapidfuzz.distance import OSA

from bluebell.content.food_table import load_foods
from bluebell.foods.search import get_typo_limit
from bluebell.foods.vocabulary import build_synonyms, split_stems, stem_word
from bluebell.recipes.nutrition import Diet
from bluebell.recipes.schemas import RecipeContent

SYNONYMS = build_synonyms()

# These words filter by diet. As text, "vegetarian" would find meat dishes made with vegetable stock.
DIETS_BY_STEM = {
    stem_word("vegan"): Diet.VEGAN,
    stem_word("vegetarian"): Diet.VEGETARIAN,
    stem_word("veggie"): Diet.VEGETARIAN,
    stem_word("pescatarian"): Diet.PESCATARIAN,
}


@dataclass(frozen=True)
class SearchTerms:
    # For each word that was recognised, the stems that satisfy it.
    stem_groups: list[list[str]]
    diets: list[Diet]


def list_search_stems(content: RecipeContent) -> list[str]:
    """Return the stems that find a recipe. The food table lets "pasta", "arugula" and "fish" match."""
    foods = [load_foods()[ingredient.food_id] for ingredient in content.ingredients]
    texts = [
        content.title,
        content.category,
        *(ingredient.name for ingredient in content.ingredients),
        *(food.name.partition(",")[0] for food in foods),
        *(alias for food in foods for alias in food.aliases),
        *(food.origin for food in foods if food.origin in ("fish", "meat")),
    ]
    return sorted({stem for text in texts for stem in split_stems(text)})


def _match_stems(query_stem: str, known_stems: Collection[str]) -> list[str]:
    """Return the stems that start with `query_stem`, or else those nearest to it in spelling."""
    # A short whole word is not the start of another: "pea" does not find "peanut".
    if query_stem in known_stems and len(query_stem) <= 3:
        return [query_stem]
    if completions := [stem for stem in known_stems if stem.startswith(query_stem)]:
        return completions
    typos = process.extract(
        query_stem, known_stems, scorer=OSA.distance, score_cutoff=get_typo_limit(query_stem), limit=None
    )
    return [stem for stem, distance, _ in typos if distance == typos[0][1]]


def parse_query(query: str, catalogue_stems: Collection[str]) -> SearchTerms:
    """Ignore the words that match nothing, so that "easy chicken" finds chicken."""
    known_stems = {*catalogue_stems, *SYNONYMS, *DIETS_BY_STEM}
    terms = SearchTerms(stem_groups=[], diets=[])
    for query_stem in split_stems(query):
        stems = _match_stems(query_stem, known_stems)
        if len(stems) == 1 and stems[0] in DIETS_BY_STEM:
            terms.diets.append(DIETS_BY_STEM[stems[0]])
        elif stems:
            terms.stem_groups.append([synonym for stem in stems for synonym in SYNONYMS.get(stem, [stem])])
    return terms
