"""Record when a socket connected"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "74681c6024ff"
down_revision = "42052322cb2b"
branch_labels = None
depends_on = None


def upgrade() -> None:
    op.add_column("session_sockets", sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False))


def downgrade() -> None:
    op.drop_column("session_sockets", "created_at")
