"""Ranks videos against a typed query. It tolerates typos, accents and an unfinished word."""

import re
import unicodedata
from collections.abc import Collection, Sequence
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


@lru_cache(maxsize=4096)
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


def _score_word(matches: set[str], fields: Sequence[frozenset[str]]) -> int:
    return sum(weight for weight, words in zip(FIELD_WEIGHTS, fields, strict=True) if matches & words)


def rank_documents(query: str, documents: Sequence[SearchDocument]) -> list[UUID]:
    """Return the ids of the documents that match every word of `query`, best first."""
    fields_by_id = {
        document.id: [_tokenise(document.title), _tokenise(document.tags), _tokenise(document.body)]
        for document in documents
    }
    vocabulary = set[str]().union(*(words for fields in fields_by_id.values() for words in fields))
    query_words = _tokenise(query)
    word_matches = [_find_matches(word, vocabulary) for word in query_words - STOP_WORDS]

    ranks = {}
    for video_id, fields in fields_by_id.items():
        scores = [_score_word(matches, fields) for matches in word_matches]
        if all(scores):
            is_exact_title = fields[0] == query_words
            ranks[video_id] = (is_exact_title, sum(scores))
    return sorted(ranks, key=ranks.__getitem__, reverse=True)
