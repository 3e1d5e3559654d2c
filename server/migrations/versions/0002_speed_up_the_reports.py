"""Speed up the reports"""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    zero = sa.text("0")
    for column in (
        sa.Column("checkpoint_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("checkpoint_distance_m", sa.Double(), server_default=zero, nullable=False),
        sa.Column("checkpoint_ping_count", sa.Integer(), server_default=zero, nullable=False),
    ):
        op.add_column("daily_distances", column)
    op.create_index(
        "ix_visits_rates",
        "visits",
        ["scheduled_start"],
        postgresql_include=[
            "site_id",
            "assignee_id",
            "status",
            "verified_at",
            "completed_at",
            "mismatch",
            "incomplete_reason",
        ],
    )
