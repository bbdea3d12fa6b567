"""An in-memory index of the food table that tolerates how people really type."""

from bisect import bisect_left
from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass
from itertools import takewhile

from rapidfuzz import process
from rapidfuzz.distance import OSA

from bluebell.content.food_table import FoodDefinition
from bluebell.foods.vocabulary import build_synonyms, is_quantity, join_words, split_stems

# How well one query word matches one indexed word.
EXACT_SCORE = 1.0
SYNONYM_SCORE = 0.95
PREFIX_SCORE = 0.7
TYPO_SCORES = {1: 0.65, 2: 0.5}

# What orders the names that match equally well.
COVERAGE_WEIGHT = 0.3
RANK_PENALTY = 0.1
ALIAS_PENALTY = 0.12
VARIANT_PENALTY = 0.04


@dataclass(frozen=True, slots=True)
class IndexedName:
    """The name of a food, or one of its aliases."""

    food: FoodDefinition
    word_count: int
    penalty: float


def get_typo_limit(stem: str) -> int:
    """Return the edit distance allowed for `stem`. Short words are one edit from too many others."""
    if len(stem) < 3:
        return 0
    return 1 if len(stem) < 6 else 2


class FoodIndex:
    def __init__(self, foods: Iterable[FoodDefinition]) -> None:
        self._foods = sorted(foods, key=lambda food: (food.rank, food.slug))
        self._names: list[IndexedName] = []
        self._name_indexes_by_stem: defaultdict[str, list[int]] = defaultdict(list)
        self._foods_by_joined_name: defaultdict[str, list[FoodDefinition]] = defaultdict(list)
        for food in self._foods:
            rank_penalty = RANK_PENALTY * food.rank
            self._add_name(food, food.name, rank_penalty)
            for alias in food.aliases:
                self._add_name(food, alias, rank_penalty + ALIAS_PENALTY)
            # "Milk, whole" is also a kind of "Milk", which "Milk chocolate" is not.
            base_name, _, variant = food.name.partition(",")
            if variant:
                self._add_name(food, base_name, rank_penalty + VARIANT_PENALTY)
        self._synonyms = build_synonyms()
        self._stems = sorted(self._name_indexes_by_stem.keys() | self._synonyms.keys())

    def _add_name(self, food: FoodDefinition, name: str, penalty: float) -> None:
        stems = split_stems(name)
        for stem in set(stems):
            self._name_indexes_by_stem[stem].append(len(self._names))
        self._names.append(IndexedName(food, len(set(stems)), penalty))
        self._foods_by_joined_name[join_words(name)].append(food)

    def search_foods(self, query: str) -> list[FoodDefinition]:
        """Return the foods that match `query`, best first. A blank query lists every food."""
        if not query.strip():
            return self._foods
        stems = list(dict.fromkeys(split_stems(query)))
        food_stems = [stem for stem in stems if not is_quantity(stem)] or stems
        # The whole name comes first however it is spaced: "icecream", "straw berries".
        foods = [*self._foods_by_joined_name.get(join_words(query), []), *self._rank_foods(food_stems)]
        return list({food.slug: food for food in foods}.values())

    def _rank_foods(self, query_stems: list[str]) -> list[FoodDefinition]:
        """Rank the names that match the most words, so an unknown word does not empty the result."""
        scores_by_name_index: defaultdict[int, list[float]] = defaultdict(list)
        for query_stem in query_stems:
            for name_index, score in self._match_names(query_stem).items():
                scores_by_name_index[name_index].append(score)
        match_count = max(map(len, scores_by_name_index.values()), default=0)

        scored_foods = []
        for name_index, scores in scores_by_name_index.items():
            if len(scores) == match_count:
                name = self._names[name_index]
                coverage = min(match_count / name.word_count, 1)
                score = sum(scores) / match_count + COVERAGE_WEIGHT * coverage - name.penalty
                scored_foods.append((score, name.food))
        scored_foods.sort(key=lambda pair: (-pair[0], len(pair[1].name), pair[1].slug))
        return [food for _, food in scored_foods]

    def _match_names(self, query_stem: str) -> dict[int, float]:
        """Return the best score of `query_stem` in each name that it matches, by name index."""
        scores: dict[int, float] = {}
        for stem, stem_score in self._match_stems(query_stem).items():
            for synonym in self._synonyms.get(stem, [stem]):
                score = stem_score if synonym == stem else stem_score * SYNONYM_SCORE
                for name_index in self._name_indexes_by_stem.get(synonym, []):
                    scores[name_index] = max(score, scores.get(name_index, 0))
        return scores

    def _match_stems(self, query_stem: str) -> dict[str, float]:
        following_stems = self._stems[bisect_left(self._stems, query_stem) :]
        completions = takewhile(lambda stem: stem.startswith(query_stem), following_stems)
        scores = {stem: EXACT_SCORE if stem == query_stem else PREFIX_SCORE for stem in completions}
        # A known word is not a typo ("beer" is not "beef"), nor is the start of one ("cof" is not "cod").
        if query_stem in scores or (scores and len(query_stem) <= 3):
            return scores
        typos = process.extract(
            query_stem, self._stems, scorer=OSA.distance, score_cutoff=get_typo_limit(query_stem), limit=None
        )
        return {stem: TYPO_SCORES[distance] for stem, distance, _ in typos} | scores
