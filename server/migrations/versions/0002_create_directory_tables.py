"""Create directory tables"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import TSVECTOR

revision = "0002"
down_revision = "0001"

RANK_TIERS = (
    "rank <= 5000",
    "rank > 5000 AND rank <= 60000",
    "rank > 60000 AND rank <= 500000",
    "rank > 500000",
)


def upgrade() -> None:
    op.create_table(
        "directory_podcasts",
        sa.Column("rank", sa.Integer(), nullable=False),
        sa.Column("feed_url", sa.Text(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("author", sa.Text(), nullable=False),
        sa.Column("artwork_url", sa.Text()),
        sa.Column("title_key", sa.Text(collation="C"), nullable=False),
        sa.Column("terms", TSVECTOR(), nullable=False),
    )
    op.create_index("ix_directory_podcasts_title_key", "directory_podcasts", ["title_key"])
    for number, condition in enumerate(RANK_TIERS, start=1):
        op.create_index(
            f"ix_directory_podcasts_tier_{number}",
            "directory_podcasts",
            ["terms"],
            postgresql_using="gin",
            postgresql_where=sa.text(condition),
        )
    op.create_table(
        "directory_prefixes",
        sa.Column("prefix", sa.Text(collation="C"), nullable=False),
        sa.Column("match_count", sa.Integer(), nullable=False),
    )
    op.create_index(
        "ix_directory_prefixes_prefix",
        "directory_prefixes",
        ["prefix"],
        postgresql_include=["match_count"],
    )


def downgrade() -> None:
    op.drop_table("directory_prefixes")
    op.drop_table("directory_podcasts")
