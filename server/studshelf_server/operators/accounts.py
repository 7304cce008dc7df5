"""Operator accounts and their passwords."""

import re
import secrets

from click import ClickException
from sqlalchemy import select
from werkzeug.security import check_password_hash, generate_password_hash

from studshelf_server.database import db
from studshelf_server.operators.models import Operator

MIN_PASSWORD_LENGTH = 12
EMAIL_PATTERN = re.compile(r"[^@\s\0]+@[^@\s\0]+")


class AccountError(ClickException):
    """An account cannot be changed as requested. The CLI prints the message and exits 1."""


def normalize_email(email: str) -> str:
    return email.strip().lower()


def find_operator(email: str) -> Operator | None:
    email = normalize_email(email)
    return db.session.get(Operator, email) if EMAIL_PATTERN.fullmatch(email) else None


def find_operator_by_token(session_token: str) -> Operator | None:
    return db.session.scalar(select(Operator).filter_by(session_token=session_token))


def get_operator(email: str) -> Operator:
    operator = find_operator(email)
    if operator is None:
        raise AccountError(f"No operator has the address {email}.")
    return operator


def create_operator(email: str, password: str) -> None:
    email = normalize_email(email)
    if not EMAIL_PATTERN.fullmatch(email):
        raise AccountError(f"{email!r} is not an email address.")
    if find_operator(email) is not None:
        raise AccountError(f"The operator {email} already exists. Use `operator set-password`.")
    set_password(Operator(email=email), password)


def set_password(operator: Operator, password: str) -> None:
    if len(password) < MIN_PASSWORD_LENGTH:
        raise AccountError(f"The password must have at least {MIN_PASSWORD_LENGTH} characters.")
    operator.password_hash = generate_password_hash(password)
    db.session.add(operator)
    revoke_sessions(operator)


def revoke_sessions(operator: Operator) -> None:
    operator.session_token = secrets.token_urlsafe()
    db.session.commit()


def delete_operator(email: str) -> None:
    db.session.delete(get_operator(email))
    db.session.commit()


def authenticate_operator(email: str, password: str) -> Operator | None:
    operator = find_operator(email)
    if operator is None:
        # Hash anyway, so that the response time does not reveal which addresses exist.
        generate_password_hash(password)
        return None
    return operator if check_password_hash(operator.password_hash, password) else None
