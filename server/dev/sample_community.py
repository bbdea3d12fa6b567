from bluebell.context import Context


async def seed_sample_community(context: Context) -> None:
    """Insert the sample members, posts and live session that are missing."""
