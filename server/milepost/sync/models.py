"""Sync tables. They hold no user id, and their keys and URLs are encrypted per user."""

from datetime import datetime
from typing import Annotated

from sqlalchemy import DateTime, ForeignKey, Index, func
from sqlalchemy.orm import Mapped, mapped_column

from milepost.extensions import Base

Timestamp = Annotated[datetime, mapped_column(DateTime(timezone=True))]
OwnerKey = Annotated[
    bytes, mapped_column(ForeignKey("sync_accounts.user_key", ondelete="CASCADE"), primary_key=True)
]


class SyncAccount(Base):
    """The row that every write locks, so that `changed_at` order is commit order."""

    __tablename__ = "sync_accounts"

    user_key: Mapped[bytes] = mapped_column(primary_key=True)
    last_changed_at: Mapped[Timestamp] = mapped_column(server_default=func.now())
    subscription_count: Mapped[int] = mapped_column(server_default="0")
    position_count: Mapped[int] = mapped_column(server_default="0")


class SyncSubscription(Base):
    __tablename__ = "sync_subscriptions"
    __table_args__ = (Index(None, "user_key", "changed_at"),)

    user_key: Mapped[OwnerKey]
    feed_key: Mapped[bytes] = mapped_column(primary_key=True)
    feed_url: Mapped[bytes]
    subscribed: Mapped[bool]
    updated_at: Mapped[Timestamp]
    changed_at: Mapped[Timestamp]


class SyncPosition(Base):
    __tablename__ = "sync_positions"
    __table_args__ = (Index(None, "user_key", "changed_at"),)

    user_key: Mapped[OwnerKey]
    episode_key: Mapped[bytes] = mapped_column(primary_key=True)
    position_sec: Mapped[int]
    played: Mapped[bool]
    updated_at: Mapped[Timestamp]
    changed_at: Mapped[Timestamp]
