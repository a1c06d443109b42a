from datetime import datetime
from uuid import UUID

from sqlalchemy import DateTime, ForeignKey, func
from sqlalchemy.orm import Mapped, mapped_column

from milepost.extensions import Base


class User(Base):
    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    email_hash: Mapped[bytes] = mapped_column(unique=True)
    # None for an account that has only signed in with codes.
    password_hash: Mapped[str | None]
    is_email_confirmed: Mapped[bool]

    @property
    def has_password(self) -> bool:
        return self.password_hash is not None


class AuthToken(Base):
    """One signed-in device. Deleting the row revokes the JWT whose `jti` is `id`."""

    __tablename__ = "auth_tokens"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), index=True)
    created_at: Mapped[datetime] = mapped_column(DateTime(timezone=True), server_default=func.now())


class SignInCode(Base):
    """The latest code emailed to an address, which may not have an account yet."""

    __tablename__ = "sign_in_codes"

    email_hash: Mapped[bytes] = mapped_column(primary_key=True)
    code_hash: Mapped[bytes]
    failed_attempt_count: Mapped[int]
    expires_at: Mapped[datetime] = mapped_column(DateTime(timezone=True))
