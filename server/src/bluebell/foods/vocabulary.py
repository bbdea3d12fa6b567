"""Reduces food names and queries to comparable word stems."""

import re
import unicodedata

# Apostrophes and combining accents.
IGNORED_CHARACTER_PATTERN = re.compile(r"['’\u0300-\u036f]")
WORD_PATTERN = re.compile(r"\d+%|\d+|[a-z]+")

STOP_WORDS = frozenset(["a", "an", "and", "in", "of", "on", "some", "the", "with"])

# Amounts that people type around a food, as in "2 slices of toast" or "100 g rice".
QUANTITY_WORDS = (
    "big bottle bowl can cup g glass gram half handful large medium ml mug one oz piece pint plate "
    "portion serving slice small tbsp three tin tsp two"
)

# Each group is interchangeable inside any name, so "zucchini raw" finds "Courgette, raw".
SYNONYM_GROUPS = (
    "aubergine eggplant",
    "barbecue bbq",
    "beetroot beet",
    "biscuit cookie",
    "chilli chili chile",
    "choc chocolate",
    "coriander cilantro",
    "courgette zucchini",
    "doughnut donut",
    "dry dried uncooked",
    "flavoured flavored",
    "grilled broiled",
    "lasagne lasagna",
    "light lite",
    "mayonnaise mayo",
    "mince minced ground",
    "omelette omelet",
    "pitta pita",
    "porridge oatmeal",
    "prawn shrimp",
    "raw uncooked",
    "roast roasted",
    "skimmed skim",
    "soured sour",
    "soya soy",
    "tinned canned",
    "vegetable veggie veg vegetarian",
    "whisky whiskey",
    "wholemeal wholewheat wholegrain",
    "yoghurt yogurt",
)


def stem_word(word: str) -> str:
    """Give a singular and its plural one stem: "berry" and "berries" both become "berri"."""
    if len(word) > 3 and word.endswith("s") and not word.endswith("ss"):
        word = word[:-1]
    if len(word) > 3 and word.endswith("e"):
        word = word[:-1]
    return word[:-1] + "i" if len(word) > 3 and word.endswith("y") else word


def split_words(text: str) -> list[str]:
    """Return the words of `text`, without case, accents, punctuation or stop words."""
    decomposed_text = unicodedata.normalize("NFKD", text.casefold())
    plain_text = IGNORED_CHARACTER_PATTERN.sub("", decomposed_text)
    words: list[str] = WORD_PATTERN.findall(plain_text)
    # A stop word alone is the start of a name: "on" for "onion".
    return [word for word in words if word not in STOP_WORDS] or words


def split_stems(text: str) -> list[str]:
    return [stem_word(word) for word in split_words(text)]


def join_words(text: str) -> str:
    """Return `text` as one stem, which is the same for "ice cream" and "icecream"."""
    return stem_word("".join(split_words(text)))


QUANTITY_STEMS = frozenset(split_stems(QUANTITY_WORDS))


def is_quantity(stem: str) -> bool:
    return stem.isdigit() or stem in QUANTITY_STEMS


def build_synonyms() -> dict[str, set[str]]:
    """Map each stem of SYNONYM_GROUPS to the stems that can replace it."""
    synonyms: dict[str, set[str]] = {}
    for group in SYNONYM_GROUPS:
        stems = split_stems(group)
        for stem in stems:
            synonyms.setdefault(stem, set()).update(stems)
    return synonyms
