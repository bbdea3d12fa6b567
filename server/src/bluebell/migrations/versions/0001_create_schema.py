"""Create the schema."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
    op.create_table(
        "deleted_accounts",
        sa.Column("user_id_hash", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("user_id_hash", name=op.f("pk_deleted_accounts")),
    )
    op.create_table(
        "email_codes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("subject_hash", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_email_codes")),
    )
    op.create_index(op.f("ix_email_codes_subject_hash"), "email_codes", ["subject_hash"], unique=False)
    op.create_table(
        "live_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("topic", sa.Text(), nullable=False),
        sa.Column("starts_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("stream_url", sa.Text(), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "scheduled",
                "live",
                "ended",
                "cancelled",
                name="livesessionstate",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_live_sessions")),
    )
    op.create_index(
        "ix_live_sessions_one_live",
        "live_sessions",
        ["state"],
        unique=True,
        postgresql_where=sa.text("state = 'live'"),
    )
    op.create_index(op.f("ix_live_sessions_starts_at"), "live_sessions", ["starts_at"], unique=False)
    op.create_table(
        "packages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("video_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column(
            "price_tier",
            sa.Enum("small", "medium", "large", name="pricetier", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("previous_price_tiers", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("points_cost", sa.Integer(), nullable=False),
        sa.Column("is_published", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), server_default=sa.text("now()"), nullable=False),
        sa.CheckConstraint("points_cost > 0", name=op.f("ck_packages_points_cost_positive")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_packages")),
    )
    op.create_table(
        "purchase_events",
        sa.Column("transaction_id", sa.Text(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "purchase", "renewal", "expiry", "refund", name="eventtype", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("original_transaction_id", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("transaction_id", "type", name=op.f("pk_purchase_events")),
    )
    op.create_index(
        op.f("ix_purchase_events_original_transaction_id"),
        "purchase_events",
        ["original_transaction_id"],
        unique=False,
    )
    op.create_table(
        "rate_limit_hits",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("key_hash", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_rate_limit_hits")),
    )
    op.create_index(op.f("ix_rate_limit_hits_key_hash"), "rate_limit_hits", ["key_hash"], unique=False)
    op.create_table(
        "recipes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("external_id", sa.Text(), nullable=True),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("summary", sa.Text(), nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "breakfast",
                "lunch",
                "dinner",
                "soup",
                "salad",
                "snack",
                "drink",
                "dessert",
                name="recipecategory",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("servings", sa.Integer(), nullable=False),
        sa.Column("minutes", sa.Integer(), nullable=False),
        sa.Column("ingredients", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("instructions", sa.Text(), nullable=False),
        sa.Column("image_media_id", sa.Uuid(), nullable=True),
        sa.Column("is_published", sa.Boolean(), nullable=False),
        sa.Column("is_edited", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("kcal_per_serving", sa.Integer(), nullable=False),
        sa.Column("protein_g", sa.Double(), nullable=False),
        sa.Column("carb_g", sa.Double(), nullable=False),
        sa.Column("fat_g", sa.Double(), nullable=False),
        sa.Column(
            "diet",
            sa.Enum(
                "vegan", "vegetarian", "pescatarian", "omnivore", name="diet", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("is_high_protein", sa.Boolean(), nullable=False),
        sa.Column("title_stems", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("search_stems", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_recipes")),
        sa.UniqueConstraint("external_id", name=op.f("uq_recipes_external_id")),
    )
    op.create_index(op.f("ix_recipes_created_at_id"), "recipes", ["created_at", "id"], unique=False)
    op.create_table(
        "sync_epochs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sync_epochs")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column(
            "role", sa.Enum("member", "admin", name="role", native_enum=False, length=32), nullable=False
        ),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column("avatar_media_id", sa.Uuid(), nullable=True),
        sa.Column("has_profile", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("suspended_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "(email IS NULL) = (deleted_at IS NOT NULL)", name=op.f("ck_users_email_until_deleted")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_index(
        "ix_users_deleted_at",
        "users",
        ["deleted_at"],
        unique=False,
        postgresql_where=sa.text("deleted_at IS NOT NULL"),
    )
    op.create_index(
        "ix_users_suspended_at",
        "users",
        ["suspended_at"],
        unique=False,
        postgresql_where=sa.text("suspended_at IS NOT NULL"),
    )
    op.create_table(
        "videos",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.Integer(), sa.Identity(always=False), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "processing",
                "failed",
                "draft",
                "published",
                "unpublished",
                name="videostatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "wall_pilates",
                "hiit",
                "toning",
                "core",
                "mobility",
                "full_body",
                name="category",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "level",
            sa.Enum("beginner", "intermediate", "advanced", name="level", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "focus",
            sa.Enum(
                "full_body",
                "cardio",
                "abs",
                "legs",
                "glutes",
                "hips",
                "back",
                "upper_body",
                name="focus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("premium", sa.Boolean(), nullable=False),
        sa.Column("low_impact", sa.Boolean(), nullable=False),
        sa.Column("duration_sec", sa.Integer(), nullable=False),
        sa.Column("met", sa.Double(), nullable=False),
        sa.Column("exercise_names", sa.Text(), nullable=False),
        sa.Column("is_filmed", sa.Boolean(), nullable=False),
        sa.Column("has_own_audio", sa.Boolean(), nullable=False),
        sa.Column("cues", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column(
            "failure",
            sa.Enum(
                "unreadable",
                "incomplete",
                "too_long",
                "interrupted",
                name="transcodefailure",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("transcode_attempt_count", sa.Integer(), nullable=False),
        sa.CheckConstraint(
            "duration_sec > 0 OR status IN ('processing', 'failed')", name=op.f("ck_videos_playable_duration")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_videos")),
        sa.UniqueConstraint("sequence_number", name=op.f("uq_videos_sequence_number")),
    )
    op.create_table(
        "active_dates",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_active_dates_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "date", name=op.f("pk_active_dates")),
    )
    op.create_table(
        "apple_tokens",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Text(), nullable=False),
        sa.Column("refresh_token", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_apple_tokens_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_apple_tokens")),
    )
    op.create_table(
        "blocks",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("blocked_id", sa.Uuid(), nullable=False),
        sa.CheckConstraint("user_id <> blocked_id", name=op.f("ck_blocks_not_self")),
        sa.ForeignKeyConstraint(
            ["blocked_id"], ["users.id"], name=op.f("fk_blocks_blocked_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_blocks_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "blocked_id", name=op.f("pk_blocks")),
    )
    op.create_index(op.f("ix_blocks_blocked_id"), "blocks", ["blocked_id"], unique=False)
    op.create_table(
        "entitlements",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("premium_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("owned_package_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_entitlements_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_entitlements")),
    )
    op.create_table(
        "fasts",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_deleted", sa.Boolean(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("start_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("end_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("date", sa.Date(), nullable=True),
        sa.Column("target_hours", sa.Integer(), nullable=True),
        sa.Column(
            "state",
            sa.Enum("active", "completed", "broken", name="faststate", native_enum=False, length=32),
            nullable=True,
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_fasts_user_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_fasts")),
    )
    op.create_index(op.f("ix_fasts_user_id_version"), "fasts", ["user_id", "version"], unique=False)
    op.create_table(
        "favourite_videos",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("video_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_favourite_videos_user_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["video_id"], ["videos.id"], name=op.f("fk_favourite_videos_video_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "video_id", name=op.f("pk_favourite_videos")),
    )
    op.create_table(
        "follows",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("followed_id", sa.Uuid(), nullable=False),
        sa.CheckConstraint("user_id <> followed_id", name=op.f("ck_follows_not_self")),
        sa.ForeignKeyConstraint(
            ["followed_id"], ["users.id"], name=op.f("fk_follows_followed_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_follows_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "followed_id", name=op.f("pk_follows")),
    )
    op.create_index(op.f("ix_follows_followed_id"), "follows", ["followed_id"], unique=False)
    op.create_table(
        "food_entries",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_deleted", sa.Boolean(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("date", sa.Date(), nullable=True),
        sa.Column(
            "meal",
            sa.Enum("breakfast", "lunch", "dinner", "snack", name="meal", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column(
            "source",
            sa.Enum("photo", "manual", "recipe", name="foodsource", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("media_id", sa.Uuid(), nullable=True),
        sa.Column("ai_confidence", sa.Double(), nullable=True),
        sa.Column("food_id", sa.Text(), nullable=True),
        sa.Column(
            "food_group",
            sa.Enum(
                "bakery",
                "dairy_and_eggs",
                "dishes",
                "drinks",
                "fish",
                "fruit_and_nuts",
                "grains_and_pulses",
                "meat",
                "snacks_and_sweets",
                "store_cupboard",
                "vegetables",
                "other",
                name="foodgroup",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("recipe_id", sa.Uuid(), nullable=True),
        sa.Column("portion_label", sa.Text(), nullable=True),
        sa.Column("portion_count", sa.Double(), nullable=True),
        sa.Column("name", sa.Text(), nullable=True),
        sa.Column("grams", sa.Integer(), nullable=True),
        sa.Column("kcal", sa.Integer(), nullable=True),
        sa.Column("protein_g", sa.Double(), nullable=True),
        sa.Column("carb_g", sa.Double(), nullable=True),
        sa.Column("fat_g", sa.Double(), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_food_entries_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_food_entries")),
    )
    op.create_index(op.f("ix_food_entries_media_id"), "food_entries", ["media_id"], unique=False)
    op.create_index(
        op.f("ix_food_entries_user_id_version"), "food_entries", ["user_id", "version"], unique=False
    )
    op.create_table(
        "identities",
        sa.Column(
            "provider",
            sa.Enum("apple", "google", name="provider", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_identities_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("provider", "subject", name=op.f("pk_identities")),
    )
    op.create_index(op.f("ix_identities_user_id"), "identities", ["user_id"], unique=False)
    op.create_table(
        "media",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "purpose",
            sa.Enum(
                "meal", "post", "share", "avatar", "recipe", name="mediapurpose", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("width", sa.Integer(), nullable=False),
        sa.Column("height", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_media_user_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_media")),
    )
    op.create_index(op.f("ix_media_user_id"), "media", ["user_id"], unique=False)
    op.create_table(
        "my_foods",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_deleted", sa.Boolean(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("name", sa.Text(), nullable=True),
        sa.Column("grams", sa.Integer(), nullable=True),
        sa.Column("kcal", sa.Integer(), nullable=True),
        sa.Column("protein_g", sa.Double(), nullable=True),
        sa.Column("carb_g", sa.Double(), nullable=True),
        sa.Column("fat_g", sa.Double(), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_my_foods_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_my_foods")),
    )
    op.create_index(op.f("ix_my_foods_user_id_version"), "my_foods", ["user_id", "version"], unique=False)
    op.create_table(
        "plan_day_logs",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_deleted", sa.Boolean(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("date", sa.Date(), nullable=True),
        sa.Column(
            "state",
            sa.Enum("done", "skipped", name="dayoutcome", native_enum=False, length=32),
            nullable=True,
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_plan_day_logs_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_plan_day_logs")),
    )
    op.create_index(
        op.f("ix_plan_day_logs_user_id_version"), "plan_day_logs", ["user_id", "version"], unique=False
    )
    op.create_table(
        "plan_days",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("cycle", sa.Integer(), nullable=False),
        sa.Column("day_index", sa.Integer(), nullable=False),
        sa.Column("video_id", sa.Uuid(), nullable=True),
        sa.Column("replaced_video_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column(
            "outcome",
            sa.Enum("done", "skipped", name="dayoutcome", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("done_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint("day_index BETWEEN 1 AND 30", name=op.f("ck_plan_days_day_index_range")),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_plan_days_user_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["video_id"], ["videos.id"], name=op.f("fk_plan_days_video_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_plan_days")),
        sa.UniqueConstraint(
            "user_id", "cycle", "day_index", name=op.f("uq_plan_days_user_id_cycle_day_index")
        ),
    )
    op.create_table(
        "points_ledger",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("delta", sa.Integer(), nullable=False),
        sa.Column("balance_after", sa.Integer(), nullable=False),
        sa.Column(
            "reason",
            sa.Enum(
                "workout",
                "walk",
                "streak",
                "purchase",
                "redeem",
                "refund",
                name="ledgerreason",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("ref_id", sa.Uuid(), nullable=True),
        sa.Column("idempotency_key", sa.Text(), nullable=False),
        sa.Column("date", sa.Date(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("balance_after >= 0", name=op.f("ck_points_ledger_balance_not_negative")),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_points_ledger_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_points_ledger")),
        sa.UniqueConstraint(
            "user_id", "idempotency_key", name=op.f("uq_points_ledger_user_id_idempotency_key")
        ),
    )
    op.create_index(
        op.f("ix_points_ledger_user_id_sequence_number"),
        "points_ledger",
        ["user_id", "sequence_number"],
        unique=False,
    )
    op.create_table(
        "points_reservations",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("package_id", sa.Uuid(), nullable=False),
        sa.Column("points", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["package_id"], ["packages.id"], name=op.f("fk_points_reservations_package_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_points_reservations_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "package_id", name=op.f("pk_points_reservations")),
    )
    op.create_table(
        "profiles",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column(
            "goal",
            sa.Enum("fat_burn", "core", "full_body", "mobility", name="goal", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "level",
            sa.Enum("beginner", "intermediate", "advanced", name="level", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("height_cm", sa.Double(), nullable=False),
        sa.Column("weight_kg", sa.Double(), nullable=False),
        sa.Column("target_weight_kg", sa.Double(), nullable=False),
        sa.Column("birth_year", sa.Integer(), nullable=False),
        sa.Column("water_target_ml", sa.Integer(), nullable=False),
        sa.Column("kcal_target", sa.Integer(), nullable=False),
        sa.Column("kcal_override", sa.Integer(), nullable=True),
        sa.Column(
            "unit_system",
            sa.Enum("metric", "imperial", name="unitsystem", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("low_impact", sa.Boolean(), nullable=False),
        sa.Column("is_pregnant_or_breastfeeding", sa.Boolean(), nullable=False),
        sa.Column("reminder_interval_min", sa.Integer(), nullable=False),
        sa.Column("water_reminders_enabled", sa.Boolean(), nullable=False),
        sa.Column("health_sync", sa.Boolean(), nullable=False),
        sa.Column("accepted_guidelines", sa.Boolean(), nullable=False),
        sa.Column("accepted_fasting_notice", sa.Boolean(), nullable=False),
        sa.CheckConstraint("kcal_target >= 1200", name=op.f("ck_profiles_kcal_target_floor")),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_profiles_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_profiles")),
    )
    op.create_table(
        "purchases",
        sa.Column("original_transaction_id", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("product_id", sa.Text(), nullable=False),
        sa.Column("package_id", sa.Uuid(), nullable=True),
        sa.Column("is_granted", sa.Boolean(), nullable=False),
        sa.Column("points_delta", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["package_id"], ["packages.id"], name=op.f("fk_purchases_package_id")),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_purchases_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("original_transaction_id", name=op.f("pk_purchases")),
    )
    op.create_index(op.f("ix_purchases_user_id"), "purchases", ["user_id"], unique=False)
    op.create_table(
        "questions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column(
            "state",
            sa.Enum("queued", "answered", "dismissed", name="questionstate", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("answer", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["session_id"], ["live_sessions.id"], name=op.f("fk_questions_session_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_questions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_questions")),
    )
    op.create_index(op.f("ix_questions_session_id"), "questions", ["session_id"], unique=False)
    op.create_index(op.f("ix_questions_user_id"), "questions", ["user_id"], unique=False)
    op.create_table(
        "recipe_favourites",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("recipe_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["recipe_id"], ["recipes.id"], name=op.f("fk_recipe_favourites_recipe_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_recipe_favourites_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "recipe_id", name=op.f("pk_recipe_favourites")),
    )
    op.create_table(
        "recipe_images",
        sa.Column("recipe_id", sa.Uuid(), nullable=False),
        sa.Column("jpeg", sa.LargeBinary(), nullable=False),
        sa.ForeignKeyConstraint(
            ["recipe_id"], ["recipes.id"], name=op.f("fk_recipe_images_recipe_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("recipe_id", name=op.f("pk_recipe_images")),
    )
    op.create_table(
        "routes",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_deleted", sa.Boolean(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("name", sa.Text(), nullable=True),
        sa.Column("points", postgresql.JSONB(astext_type=sa.Text()), nullable=True),
        sa.Column("distance_m", sa.Integer(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_routes_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_routes")),
    )
    op.create_index(op.f("ix_routes_user_id_version"), "routes", ["user_id", "version"], unique=False)
    op.create_table(
        "step_days",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_deleted", sa.Boolean(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("date", sa.Date(), nullable=True),
        sa.Column("steps", sa.Integer(), nullable=True),
        sa.Column(
            "source",
            sa.Enum("health_store", "device", name="stepsource", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("is_partial", sa.Boolean(), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_step_days_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_step_days")),
    )
    op.create_index(op.f("ix_step_days_user_id_version"), "step_days", ["user_id", "version"], unique=False)
    op.create_table(
        "sync_counters",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("record_type", sa.Text(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_sync_counters_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "record_type", name=op.f("pk_sync_counters")),
    )
    op.create_table(
        "target_periods",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("effective_date", sa.Date(), nullable=False),
        sa.Column("kcal_target", sa.Integer(), nullable=False),
        sa.Column("water_target_ml", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_target_periods_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "effective_date", name=op.f("pk_target_periods")),
    )
    op.create_table(
        "user_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_user_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_user_sessions")),
    )
    op.create_index(op.f("ix_user_sessions_user_id"), "user_sessions", ["user_id"], unique=False)
    op.create_table(
        "walks",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_deleted", sa.Boolean(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("date", sa.Date(), nullable=True),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "mode", sa.Enum("route", "free", name="walkmode", native_enum=False, length=32), nullable=True
        ),
        sa.Column("route_id", sa.Uuid(), nullable=True),
        sa.Column("route_name", sa.Text(), nullable=True),
        sa.Column("track", postgresql.JSONB(astext_type=sa.Text()), nullable=True),
        sa.Column("distance_m", sa.Integer(), nullable=True),
        sa.Column("duration_sec", sa.Integer(), nullable=True),
        sa.Column("elevation_gain_m", sa.Integer(), nullable=True),
        sa.Column("steps", sa.Integer(), nullable=True),
        sa.Column("are_steps_estimated", sa.Boolean(), nullable=True),
        sa.Column("share_media_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_walks_user_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_walks")),
    )
    op.create_index(op.f("ix_walks_user_id_version"), "walks", ["user_id", "version"], unique=False)
    op.create_table(
        "water_logs",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_deleted", sa.Boolean(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("date", sa.Date(), nullable=True),
        sa.Column("ml", sa.Integer(), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_water_logs_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_water_logs")),
    )
    op.create_index(op.f("ix_water_logs_user_id_version"), "water_logs", ["user_id", "version"], unique=False)
    op.create_table(
        "weight_entries",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_deleted", sa.Boolean(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("date", sa.Date(), nullable=True),
        sa.Column("weight_kg", sa.Double(), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_weight_entries_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_weight_entries")),
    )
    op.create_index(
        op.f("ix_weight_entries_user_id_version"), "weight_entries", ["user_id", "version"], unique=False
    )
    op.create_table(
        "workout_sessions",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_deleted", sa.Boolean(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("video_id", sa.Uuid(), nullable=True),
        sa.Column("plan_day_id", sa.Uuid(), nullable=True),
        sa.Column("date", sa.Date(), nullable=True),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("completed_sec", sa.Integer(), nullable=True),
        sa.Column("completed", sa.Boolean(), nullable=True),
        sa.Column("kcal_burned", sa.Integer(), nullable=True),
        sa.Column("title", sa.Text(), nullable=True),
        sa.Column(
            "rating",
            sa.Enum("too_easy", "right", "too_hard", name="difficultyrating", native_enum=False, length=32),
            nullable=True,
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_workout_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_workout_sessions")),
    )
    op.create_index(
        op.f("ix_workout_sessions_user_id_version"), "workout_sessions", ["user_id", "version"], unique=False
    )
    op.create_table(
        "posts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("photo_media_id", sa.Uuid(), nullable=True),
        sa.Column("attachment", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column(
            "state",
            sa.Enum("visible", "hidden", "deleted", name="contentstate", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("flagged_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["photo_media_id"], ["media.id"], name=op.f("fk_posts_photo_media_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_posts_user_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_posts")),
        sa.UniqueConstraint("sequence_number", name=op.f("uq_posts_sequence_number")),
    )
    op.create_index(
        "ix_posts_flagged_at",
        "posts",
        ["flagged_at"],
        unique=False,
        postgresql_where=sa.text("flagged_at IS NOT NULL"),
    )
    op.create_index(op.f("ix_posts_photo_media_id"), "posts", ["photo_media_id"], unique=False)
    op.create_index("ix_posts_user_id_sequence_number", "posts", ["user_id", "sequence_number"], unique=False)
    op.create_table(
        "comments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("post_id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column(
            "state",
            sa.Enum("visible", "hidden", "deleted", name="contentstate", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("flagged_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["post_id"], ["posts.id"], name=op.f("fk_comments_post_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_comments_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_comments")),
        sa.UniqueConstraint("sequence_number", name=op.f("uq_comments_sequence_number")),
    )
    op.create_index(
        "ix_comments_flagged_at",
        "comments",
        ["flagged_at"],
        unique=False,
        postgresql_where=sa.text("flagged_at IS NOT NULL"),
    )
    op.create_index(
        "ix_comments_post_id_sequence_number", "comments", ["post_id", "sequence_number"], unique=False
    )
    op.create_index("ix_comments_user_id", "comments", ["user_id"], unique=False)
    op.create_table(
        "likes",
        sa.Column("post_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(["post_id"], ["posts.id"], name=op.f("fk_likes_post_id"), ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_likes_user_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("post_id", "user_id", name=op.f("pk_likes")),
    )
    op.create_index(op.f("ix_likes_user_id"), "likes", ["user_id"], unique=False)
    op.create_table(
        "reports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("post_id", sa.Uuid(), nullable=True),
        sa.Column("comment_id", sa.Uuid(), nullable=True),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.Column("is_reviewed", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("num_nonnulls(post_id, comment_id) = 1", name=op.f("ck_reports_one_target")),
        sa.ForeignKeyConstraint(
            ["comment_id"], ["comments.id"], name=op.f("fk_reports_comment_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["post_id"], ["posts.id"], name=op.f("fk_reports_post_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_reports_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reports")),
        sa.UniqueConstraint("comment_id", "user_id", name=op.f("uq_reports_comment_id_user_id")),
        sa.UniqueConstraint("post_id", "user_id", name=op.f("uq_reports_post_id_user_id")),
    )
    op.create_index(op.f("ix_reports_user_id"), "reports", ["user_id"], unique=False)


def downgrade() -> None:
    op.drop_table("reports")
    op.drop_table("likes")
    op.drop_table("comments")
    op.drop_table("posts")
    op.drop_table("workout_sessions")
    op.drop_table("weight_entries")
    op.drop_table("water_logs")
    op.drop_table("walks")
    op.drop_table("user_sessions")
    op.drop_table("target_periods")
    op.drop_table("sync_counters")
    op.drop_table("step_days")
    op.drop_table("routes")
    op.drop_table("recipe_images")
    op.drop_table("recipe_favourites")
    op.drop_table("questions")
    op.drop_table("purchases")
    op.drop_table("profiles")
    op.drop_table("points_reservations")
    op.drop_table("points_ledger")
    op.drop_table("plan_days")
    op.drop_table("plan_day_logs")
    op.drop_table("my_foods")
    op.drop_table("media")
    op.drop_table("identities")
    op.drop_table("food_entries")
    op.drop_table("follows")
    op.drop_table("favourite_videos")
    op.drop_table("fasts")
    op.drop_table("entitlements")
    op.drop_table("blocks")
    op.drop_table("apple_tokens")
    op.drop_table("active_dates")
    op.drop_table("videos")
    op.drop_table("users")
    op.drop_table("sync_epochs")
    op.drop_table("recipes")
    op.drop_table("rate_limit_hits")
    op.drop_table("purchase_events")
    op.drop_table("packages")
    op.drop_table("live_sessions")
    op.drop_table("email_codes")
    op.drop_table("deleted_accounts")
