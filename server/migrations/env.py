"""Alembic environment, run by `flask db`."""

from collections.abc import Iterator
from importlib import import_module
from pathlib import Path
from typing import Any, Literal

from alembic import context
from alembic.autogenerate.api import AutogenContext
from alembic.operations import ops
from flask import current_app
from sqlalchemy import ForeignKeyConstraint, TypeDecorator

db = current_app.extensions["migrate"].db


def render_item(kind: str, item: Any, autogen_context: AutogenContext) -> str | Literal[False]:
    """Render a custom column type as its storage type, so no migration imports the application.

    Returning False selects Alembic's default rendering.
    """
    if kind != "type" or not isinstance(item, TypeDecorator):
        return False
    storage_type = item.impl_instance
    if type(storage_type).__module__.startswith("sqlalchemy.dialects.mysql"):
        autogen_context.imports.add("from sqlalchemy.dialects import mysql")
        return f"mysql.{storage_type!r}"
    return f"sa.{storage_type!r}"


def extract_cyclic_foreign_keys(operations: list[ops.MigrateOperation]) -> Iterator[Any]:
    """Remove the foreign keys of a cycle from CREATE TABLE and yield them as ALTER TABLE.

    These are keys to a table that is created later, and `use_alter` keys, which SQLAlchemy omits
    from CREATE TABLE and Alembic does not add afterwards.
    """
    creations = [op for op in operations if isinstance(op, ops.CreateTableOp)]
    for index, creation in enumerate(creations):
        later_tables = {later.table_name for later in creations[index + 1 :]}
        for item in list(creation.columns):
            if isinstance(item, ForeignKeyConstraint) and (
                item.use_alter or item.referred_table.name in later_tables
            ):
                creation.columns = [other for other in creation.columns if other is not item]
                yield ops.CreateForeignKeyOp.from_constraint(item)


def process_revision_directives(_context: Any, _revision: Any, scripts: list[Any]) -> None:
    """Order a generated revision's operations so that MySQL accepts them."""
    upgrade, downgrade = scripts[0].upgrade_ops, scripts[0].downgrade_ops
    foreign_keys = list(extract_cyclic_foreign_keys(upgrade.ops))
    upgrade.ops.extend(foreign_keys)

    # MySQL refuses to drop an index that a foreign key uses; DROP TABLE removes it anyway.
    dropped_tables = {op.table_name for op in downgrade.ops if isinstance(op, ops.DropTableOp)}
    downgrade.ops = [foreign_key.reverse() for foreign_key in foreign_keys] + [
        op
        for op in downgrade.ops
        if not (isinstance(op, ops.ModifyTableOps) and op.table_name in dropped_tables)
    ]


def import_models() -> None:
    """Register every table, including those that only Celery tasks use."""
    for path in Path(current_app.root_path).rglob("models.py"):
        parts = path.relative_to(current_app.root_path).with_suffix("").parts
        import_module(".".join(("tickwell", *parts)))


import_models()
with db.engine.connect() as connection:
    context.configure(
        connection=connection,
        target_metadata=db.metadata,
        render_item=render_item,
        process_revision_directives=process_revision_directives,
    )
    with context.begin_transaction():
        context.run_migrations()
