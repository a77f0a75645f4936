"""Add the base of a snapshot"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "cd15f5c04ff6"
down_revision = "0001"
branch_labels = None
depends_on = None


def upgrade() -> None:
    op.create_table(
        "decision_replies",
        sa.Column("decision_id", sa.String(length=32), nullable=False),
        sa.Column("compressed_output", mysql.MEDIUMBLOB(), nullable=False),
        sa.ForeignKeyConstraint(
            ["decision_id"],
            ["decisions.id"],
            name=op.f("fk_decision_replies_decision_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("decision_id", name=op.f("pk_decision_replies")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.execute(
        "INSERT INTO decision_replies SELECT decision_id, compressed_output"
        " FROM decision_snapshots WHERE compressed_output IS NOT NULL"
    )
    op.create_unique_constraint(
        op.f("uq_decision_snapshots_decision_id"), "decision_snapshots", ["decision_id"]
    )
    op.execute(
        "ALTER TABLE decision_snapshots DROP compressed_output, DROP PRIMARY KEY,"
        " ADD id BIGINT NOT NULL AUTO_INCREMENT PRIMARY KEY FIRST, ADD base_id BIGINT"
    )
    op.create_foreign_key(
        op.f("fk_decision_snapshots_base_id"),
        "decision_snapshots",
        "decision_snapshots",
        ["base_id"],
        ["id"],
        ondelete="CASCADE",
    )


def downgrade() -> None:
    # The earlier schema cannot hold an input that depends on a base.
    op.execute("DELETE FROM decision_snapshots WHERE base_id IS NOT NULL")
    op.drop_constraint(
        op.f("fk_decision_snapshots_base_id"), "decision_snapshots", type_="foreignkey"
    )
    op.execute(
        "ALTER TABLE decision_snapshots DROP id, DROP base_id, ADD PRIMARY KEY (decision_id),"
        " ADD compressed_output MEDIUMBLOB"
    )
    op.drop_index(op.f("uq_decision_snapshots_decision_id"), "decision_snapshots")
    op.execute(
        "UPDATE decision_snapshots JOIN decision_replies USING (decision_id)"
        " SET decision_snapshots.compressed_output = decision_replies.compressed_output"
    )
    op.drop_table("decision_replies")
