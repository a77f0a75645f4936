"""A copy of every database row, to detect and to undo what a request changed."""

from sqlalchemy import text

from tickwell.extensions import db


def read_rows(table):
    return [dict(row) for row in db.session.execute(table.select()).mappings()]


def read_checksums():
    tables = db.metadata.tables
    names = ", ".join(f"`{name}`" for name in tables)
    checksums = db.session.execute(text(f"CHECKSUM TABLE {names}")).scalars(1)
    return dict(zip(tables.values(), checksums, strict=True))


class DatabaseSnapshot:
    def __init__(self):
        self.rows_by_table = {table: read_rows(table) for table in db.metadata.tables.values()}
        self._checksums = read_checksums()

    def restore(self):
        """Undo every change. Return the old and new versions of the rows that had changed."""
        changed_rows = []
        db.session.execute(text("SET FOREIGN_KEY_CHECKS = 0"))
        for table, checksum in read_checksums().items():
            if checksum != self._checksums[table]:
                old_rows, new_rows = self.rows_by_table[table], read_rows(table)
                changed_rows += [row for row in old_rows if row not in new_rows]
                changed_rows += [row for row in new_rows if row not in old_rows]
                db.session.execute(table.delete())
                if old_rows:
                    db.session.execute(table.insert(), old_rows)
        db.session.execute(text("SET FOREIGN_KEY_CHECKS = 1"))
        db.session.commit()
        return changed_rows
