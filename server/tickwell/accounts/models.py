from datetime import datetime

from sqlalchemy import BigInteger, ForeignKey, String
from sqlalchemy.orm import Mapped, mapped_column, relationship

from tickwell.database import CreatedAt, Identifier, Model, PrimaryKey, UserId
from tickwell.live import Change, LiveResource

MAX_EMAIL_LENGTH = 254


class User(LiveResource, Model):
    __tablename__ = "users"
    resource_name = "me"

    id: Mapped[PrimaryKey]
    email: Mapped[str] = mapped_column(String(MAX_EMAIL_LENGTH), unique=True)
    created_at: Mapped[CreatedAt]
    risk_accepted_at: Mapped[datetime | None]
    messenger_chat_id: Mapped[int | None] = mapped_column(BigInteger, index=True)
    # Set from the deletion of the account until its data has been purged.
    deleted_at: Mapped[datetime | None] = mapped_column(index=True)

    def describe_change(self) -> Change:
        return Change(self.id, self.resource_name, self.id)


class SignInLink(Model):
    __tablename__ = "sign_in_links"

    token_hash: Mapped[str] = mapped_column(String(64), primary_key=True)
    email: Mapped[str] = mapped_column(String(MAX_EMAIL_LENGTH))
    expires_at: Mapped[datetime]
    used_at: Mapped[datetime | None]


class UserSession(Model):
    """One sign-in. Deleting the row revokes its token."""

    __tablename__ = "user_sessions"

    id: Mapped[PrimaryKey]
    user_id: Mapped[UserId]
    created_at: Mapped[CreatedAt]
    expires_at: Mapped[datetime]

    user: Mapped[User] = relationship(lazy="joined", innerjoin=True)


class SessionSocket(Model):
    """An open socket, so that any process can close it when its session is revoked."""

    __tablename__ = "session_sockets"

    socket_id: Mapped[str] = mapped_column(String(64), primary_key=True)
    session_id: Mapped[Identifier] = mapped_column(
        ForeignKey("user_sessions.id", ondelete="CASCADE")
    )
    created_at: Mapped[CreatedAt]
