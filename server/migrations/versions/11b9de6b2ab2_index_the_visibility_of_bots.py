"""Index the visibility of bots"""

from alembic import op

revision = "11b9de6b2ab2"
down_revision = "cd15f5c04ff6"
branch_labels = None
depends_on = None


def upgrade() -> None:
    op.create_index(
        op.f("ix_bots_is_public_deleted_at"), "bots", ["is_public", "deleted_at"], unique=False
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_bots_is_public_deleted_at"), table_name="bots")
