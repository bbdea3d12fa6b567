from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index, Text
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column

from bluebell.content.recipe_catalogue import RecipeCategory
from bluebell.database import Base, UserId
from bluebell.recipes.nutrition import Diet


class Recipe(Base):
    __tablename__ = "recipes"
    __table_args__ = (Index(None, "created_at", "id"),)

    id: Mapped[UUID] = mapped_column(primary_key=True)
    # The slug of a starter recipe, which also names its cover.
    external_id: Mapped[str | None] = mapped_column(unique=True)
    title: Mapped[str]
    summary: Mapped[str]
    category: Mapped[RecipeCategory]
    servings: Mapped[int]
    minutes: Mapped[int]
    ingredients: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)
    instructions: Mapped[str]
    # The upload that its `RecipeImage` was made from. It replaces the starter cover.
    image_media_id: Mapped[UUID | None]
    is_published: Mapped[bool]
    # Set when an admin saves the recipe. The seed then leaves the row alone.
    is_edited: Mapped[bool]
    created_at: Mapped[datetime]

    # The remaining columns are derived from the ones above on every write.
    kcal_per_serving: Mapped[int]
    protein_g: Mapped[float]
    carb_g: Mapped[float]
    fat_g: Mapped[float]
    diet: Mapped[Diet]
    is_high_protein: Mapped[bool]
    title_stems: Mapped[list[str]] = mapped_column(ARRAY(Text))
    search_stems: Mapped[list[str]] = mapped_column(ARRAY(Text))


class RecipeImage(Base):
    """An uploaded cover. It is not a `Media` row, which is purged with the admin who uploaded it."""

    __tablename__ = "recipe_images"

    recipe_id: Mapped[UUID] = mapped_column(ForeignKey("recipes.id", ondelete="CASCADE"), primary_key=True)
    jpeg: Mapped[bytes]


class RecipeFavourite(Base):
    __tablename__ = "recipe_favourites"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    recipe_id: Mapped[UUID] = mapped_column(ForeignKey("recipes.id", ondelete="CASCADE"), primary_key=True)
