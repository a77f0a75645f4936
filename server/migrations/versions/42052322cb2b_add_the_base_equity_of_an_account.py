"""Add the base equity of an account"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "42052322cb2b"
down_revision = "11b9de6b2ab2"
branch_labels = None
depends_on = None


def upgrade() -> None:
    op.add_column(
        "trading_accounts",
        sa.Column("base_equity_usd", sa.Numeric(precision=30, scale=12), nullable=False),
    )
    op.add_column(
        "trading_accounts",
        sa.Column("base_equity_changed_at", mysql.DATETIME(fsp=6), nullable=True),
    )
    op.create_index(
        op.f("ix_trading_accounts_lock_expires_at"),
        "trading_accounts",
        ["lock_expires_at"],
        unique=False,
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_trading_accounts_lock_expires_at"), table_name="trading_accounts")
    op.drop_column("trading_accounts", "base_equity_changed_at")
    op.drop_column("trading_accounts", "base_equity_usd")
