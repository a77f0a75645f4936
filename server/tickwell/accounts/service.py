"""Sign-in by one-time link, and the user's own record."""

import hashlib
import logging
import secrets
from datetime import timedelta

from sqlalchemy import select
from sqlalchemy.exc import IntegrityError

from tickwell.accounts.mail import send_mail
from tickwell.accounts.models import SignInLink, User
from tickwell.config import get_settings
from tickwell.database import utc_now
from tickwell.errors import ApiError
from tickwell.extensions import db

logger = logging.getLogger(__name__)

LINK_LIFETIME = timedelta(minutes=15)
MAIL_TEXT = """\
Open this link to sign in to Tickwell:

{link}

It works once, for 15 minutes. To sign in on another device, paste the link into the app there.

If you did not ask for it, ignore this message. Never forward it: whoever has the link can sign \
in as you.
"""


def hash_token(token: str) -> str:
    return hashlib.sha256(token.encode()).hexdigest()


def send_sign_in_link(email: str) -> None:
    """Mail a link. No user is looked up, so known and unknown addresses behave the same."""
    token = secrets.token_hex(24)
    expires_at = utc_now() + LINK_LIFETIME
    db.session.add(SignInLink(token_hash=hash_token(token), email=email, expires_at=expires_at))
    db.session.commit()
    link = f"{get_settings().api_url.rstrip('/')}/auth/link?token={token}"
    try:
        send_mail(email, "Sign in to Tickwell", MAIL_TEXT.format(link=link))
    except OSError as error:
        logger.error("Sending a sign-in link failed with %s", type(error).__name__)
        raise ApiError(
            503, "mail_unavailable", "We could not send the e-mail. Check the address and retry."
        ) from None


def consume_sign_in_link(token: str) -> str:
    """Mark the link as used and return its e-mail address."""
    link = db.session.get(SignInLink, hash_token(token), with_for_update=True)
    if link is None:
        raise ApiError(401, "link_invalid", "This sign-in link is not valid. Request a new one.")
    if link.used_at is not None:
        raise ApiError(401, "link_used", "This sign-in link was already used. Request a new one.")
    if link.expires_at <= utc_now():
        raise ApiError(401, "link_expired", "This sign-in link has expired. Request a new one.")
    link.used_at = utc_now()
    db.session.commit()
    return link.email


def get_or_create_user(email: str) -> tuple[User, bool]:
    """Return the user with this address and whether this call created it."""
    user = User(email=email)
    db.session.add(user)
    try:
        db.session.commit()
    except IntegrityError:
        db.session.rollback()
        return db.session.scalars(select(User).where(User.email == email)).one(), False
    return user, True


def accept_risk(user: User) -> None:
    user.risk_accepted_at = user.risk_accepted_at or utc_now()
    db.session.commit()
