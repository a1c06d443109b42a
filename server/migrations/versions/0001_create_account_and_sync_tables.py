"""Create account and sync tables"""

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "sign_in_codes",
        sa.Column("email_hash", sa.LargeBinary(), nullable=False),
        sa.Column("code_hash", sa.LargeBinary(), nullable=False),
        sa.Column("failed_attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("email_hash", name=op.f("pk_sign_in_codes")),
    )
    op.create_table(
        "sync_accounts",
        sa.Column("user_key", sa.LargeBinary(), nullable=False),
        sa.Column(
            "last_changed_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("subscription_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("position_count", sa.Integer(), server_default="0", nullable=False),
        sa.PrimaryKeyConstraint("user_key", name=op.f("pk_sync_accounts")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email_hash", sa.LargeBinary(), nullable=False),
        sa.Column("password_hash", sa.String(), nullable=True),
        sa.Column("is_email_confirmed", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email_hash", name=op.f("uq_users_email_hash")),
    )
    op.create_table(
        "auth_tokens",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_auth_tokens_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_tokens")),
    )
    op.create_index(op.f("ix_auth_tokens_user_id"), "auth_tokens", ["user_id"], unique=False)
    op.create_table(
        "sync_positions",
        sa.Column("user_key", sa.LargeBinary(), nullable=False),
        sa.Column("episode_key", sa.LargeBinary(), nullable=False),
        sa.Column("position_sec", sa.Integer(), nullable=False),
        sa.Column("played", sa.Boolean(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("changed_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_key"],
            ["sync_accounts.user_key"],
            name=op.f("fk_sync_positions_user_key"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_key", "episode_key", name=op.f("pk_sync_positions")),
    )
    op.create_index(
        op.f("ix_sync_positions_user_key_changed_at"),
        "sync_positions",
        ["user_key", "changed_at"],
        unique=False,
    )
    op.create_table(
        "sync_subscriptions",
        sa.Column("user_key", sa.LargeBinary(), nullable=False),
        sa.Column("feed_key", sa.LargeBinary(), nullable=False),
        sa.Column("feed_url", sa.LargeBinary(), nullable=False),
        sa.Column("subscribed", sa.Boolean(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("changed_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_key"],
            ["sync_accounts.user_key"],
            name=op.f("fk_sync_subscriptions_user_key"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_key", "feed_key", name=op.f("pk_sync_subscriptions")),
    )
    op.create_index(
        op.f("ix_sync_subscriptions_user_key_changed_at"),
        "sync_subscriptions",
        ["user_key", "changed_at"],
        unique=False,
    )


def downgrade() -> None:
    op.drop_index(
        op.f("ix_sync_subscriptions_user_key_changed_at"), table_name="sync_subscriptions"
    )
    op.drop_table("sync_subscriptions")
    op.drop_index(op.f("ix_sync_positions_user_key_changed_at"), table_name="sync_positions")
    op.drop_table("sync_positions")
    op.drop_index(op.f("ix_auth_tokens_user_id"), table_name="auth_tokens")
    op.drop_table("auth_tokens")
    op.drop_table("users")
    op.drop_table("sync_accounts")
    op.drop_table("sign_in_codes")
