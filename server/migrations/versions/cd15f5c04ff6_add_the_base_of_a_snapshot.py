"""Add the base of a snapshot"""

import sqlalchemy as sa
from alembic import op

revision = "cd15f5c04ff6"
down_revision = "0001"
branch_labels = None
depends_on = None


def upgrade() -> None:
    op.add_column(
        "decision_snapshots", sa.Column("base_decision_id", sa.String(length=32), nullable=True)
    )
    op.create_foreign_key(
        op.f("fk_decision_snapshots_base_decision_id"),
        "decision_snapshots",
        "decision_snapshots",
        ["base_decision_id"],
        ["decision_id"],
        ondelete="CASCADE",
    )


def downgrade() -> None:
    op.drop_constraint(
        op.f("fk_decision_snapshots_base_decision_id"), "decision_snapshots", type_="foreignkey"
    )
    op.drop_column("decision_snapshots", "base_decision_id")
