"""Limits failed logins, in PostgreSQL so that the limit holds across processes."""

import hmac
from datetime import UTC, datetime, timedelta

from sqlalchemy import delete, func, select

from studshelf_server.database import AdvisoryLock, db
from studshelf_server.operators.accounts import normalize_email
from studshelf_server.operators.models import LoginAttempt
from studshelf_server.settings import get_settings

WINDOW_MINUTES = 15
MAX_ATTEMPTS_PER_CLIENT = 5
# Higher than the client limit, so that a single client cannot lock an operator out.
MAX_ATTEMPTS_PER_EMAIL = 20


def reserve_login_attempt(email: str, client_address: str) -> bool:
    """Count an attempt before its password is checked. Return False when past a limit."""
    now = datetime.now(UTC)
    email_key, client_key = hash_key(normalize_email(email)), hash_key(client_address)
    db.session.execute(select(func.pg_advisory_xact_lock(AdvisoryLock.LOGIN_ATTEMPTS.value)))
    expiry_time = now - timedelta(minutes=WINDOW_MINUTES)
    db.session.execute(delete(LoginAttempt).where(LoginAttempt.attempted_at < expiry_time))
    email_count, client_count = db.session.execute(
        select(
            func.count().filter(LoginAttempt.email_key == email_key),
            func.count().filter(LoginAttempt.client_key == client_key),
        )
    ).one()
    is_allowed = email_count < MAX_ATTEMPTS_PER_EMAIL and client_count < MAX_ATTEMPTS_PER_CLIENT
    if is_allowed:
        db.session.add(LoginAttempt(email_key=email_key, client_key=client_key, attempted_at=now))
    db.session.commit()
    return is_allowed


def clear_login_attempts(email: str) -> None:
    db.session.execute(delete(LoginAttempt).filter_by(email_key=hash_key(normalize_email(email))))
    db.session.commit()


def hash_key(value: str) -> str:
    return hmac.new(get_settings().secret_key.encode(), value.encode(), "sha256").hexdigest()
