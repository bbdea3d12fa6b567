"""Ranks videos against a typed query. It tolerates typos, accents and an unfinished word."""

import re
import unicodedata
from collections import Counter, defaultdict
from collections.abc import Collection
from functools import lru_cache
from typing import NamedTuple
from uuid import UUID

from rapidfuzz import process
from rapidfuzz.distance import OSA

# Words that describe every video, so they cannot narrow a search.
STOP_WORDS = frozenset(
    {"a", "and", "class", "exercise", "for", "min", "minute", "my", "the", "video", "with", "workout"}
)
SYNONYMS = {
    "arm": "upper",
    "belly": "abs",
    "booty": "glute",
    "bum": "glute",
    "butt": "glute",
    "easy": "beginner",
    "flexibility": "mobility",
    "hard": "advanced",
    "stomach": "abs",
    "stretching": "stretch",
    "thigh": "leg",
    "tummy": "abs",
    "yoga": "mobility",
}
FIELD_WEIGHTS = (4, 3, 1)
MIN_LENGTH_FOR_ONE_TYPO = 4
MIN_LENGTH_FOR_TWO_TYPOS = 8


class SearchDocument(NamedTuple):
    """The text fields are in the order of `FIELD_WEIGHTS`."""

    id: UUID
    title: str
    tags: str
    body: str


def _remove_plural(word: str) -> str:
    return word[:-1] if len(word) > 3 and word.endswith("s") and not word.endswith("ss") else word


def _tokenise(text: str) -> frozenset[str]:
    decomposed = unicodedata.normalize("NFKD", text.casefold())
    plain = "".join(char for char in decomposed if not unicodedata.combining(char) and char not in "'’")
    return frozenset(_remove_plural(word) for word in re.findall(r"\d+|[^\W\d_]+", plain))


def _find_matches(word: str, vocabulary: Collection[str]) -> set[str]:
    """Return the words that `word` starts or means; failing those, the ones that it misspells."""
    if word.isdigit():
        return {word}
    matches = {other for other in vocabulary if other.startswith(word) or other == SYNONYMS.get(word)}
    if matches:
        return matches
    max_distance = (len(word) >= MIN_LENGTH_FOR_ONE_TYPO) + (len(word) >= MIN_LENGTH_FOR_TWO_TYPOS)
    similar = process.extract(word, vocabulary, scorer=OSA.distance, score_cutoff=max_distance, limit=None)
    return {other for other, _, _ in similar}


class _SearchIndex(NamedTuple):
    # For each word, the position of each document that contains it, and the weight of each such field.
    postings: dict[str, list[tuple[int, int]]]
    title_words: list[frozenset[str]]


@lru_cache(maxsize=1)
def _build_index(documents: tuple[SearchDocument, ...]) -> _SearchIndex:
    postings = defaultdict(list)
    for position, (_, *texts) in enumerate(documents):
        for weight, text in zip(FIELD_WEIGHTS, texts, strict=True):
            for word in _tokenise(text):
                postings[word].append((position, weight))
    return _SearchIndex(dict(postings), [_tokenise(document.title) for document in documents])


def _score_word(word: str, index: _SearchIndex) -> Counter[int]:
    """Return the summed weights of the fields that match `word`, by document position."""
    matches = _find_matches(word, index.postings.keys())
    scores: Counter[int] = Counter()
    for position, weight in {posting for match in matches for posting in index.postings.get(match, ())}:
        scores[position] += weight
    return scores


def rank_documents(query: str, documents: tuple[SearchDocument, ...]) -> list[UUID]:
    """Return the ids of the documents that match every word of `query`, best first."""
    index = _build_index(documents)
    query_words = _tokenise(query)
    scores = dict.fromkeys(range(len(documents)), 0)
    for word in query_words - STOP_WORDS:
        word_scores = _score_word(word, index)
        scores = {
            position: score + word_scores[position]
            for position, score in scores.items()
            if position in word_scores
        }

    def rank_position(position: int) -> tuple[bool, int]:
        return (index.title_words[position] == query_words, scores[position])

    return [documents[position].id for position in sorted(scores, key=rank_position, reverse=True)]
