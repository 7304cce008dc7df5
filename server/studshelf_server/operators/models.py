from datetime import datetime

from flask_login import UserMixin
from sqlalchemy.orm import Mapped, mapped_column

from studshelf_server.database import Base


class Operator(UserMixin, Base):
    __tablename__ = "operators"

    email: Mapped[str] = mapped_column(primary_key=True)
    password_hash: Mapped[str]
    session_token: Mapped[str] = mapped_column(unique=True)
    """Identifies the operator in session cookies. A new token ends every session."""

    def get_id(self) -> str:
        return self.session_token


class LoginAttempt(Base):
    """A recent login attempt that has not succeeded. Both keys are keyed hashes."""

    __tablename__ = "login_attempts"

    id: Mapped[int] = mapped_column(primary_key=True)
    email_key: Mapped[str]
    client_key: Mapped[str]
    attempted_at: Mapped[datetime]
