"""Index the Following feed, point awards, and the foreign keys that deleting a video checks."""

from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_index(
        "ix_posts_user_id_state_sequence_number", "posts", ["user_id", "state", "sequence_number"]
    )
    op.create_index("ix_points_ledger_user_id_reason_date", "points_ledger", ["user_id", "reason", "date"])
    op.create_index("ix_plan_days_video_id", "plan_days", ["video_id"])
    op.create_index("ix_favourite_videos_video_id", "favourite_videos", ["video_id"])


def downgrade() -> None:
    op.drop_index("ix_favourite_videos_video_id")
    op.drop_index("ix_plan_days_video_id")
    op.drop_index("ix_points_ledger_user_id_reason_date")
    op.drop_index("ix_posts_user_id_state_sequence_number")
