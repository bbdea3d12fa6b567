from bluebell.context import StandIns
from bluebell.settings import Settings


def prepare_meal_analyser(settings: Settings) -> StandIns:
    """Make the analyser usable in development, and return the stand-ins for `create_app`, if any."""
    return {}
