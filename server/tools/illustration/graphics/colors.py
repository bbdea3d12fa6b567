"""Colors are `#rrggbb` strings."""

WHITE = "#ffffff"


def parse_color(color: str) -> tuple[float, float, float]:
    red, green, blue = bytes.fromhex(color.removeprefix("#"))
    return red / 255, green / 255, blue / 255


def mix_colors(first: str, second: str, ratio: float) -> str:
    """Return `first` at `ratio` 0 and `second` at `ratio` 1."""
    channels = zip(parse_color(first), parse_color(second), strict=True)
    return "#" + bytes(round(255 * (start + (end - start) * ratio)) for start, end in channels).hex()
