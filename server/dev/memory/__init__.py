"""The stack without MySQL or Redis. Importing this package registers its SQLite dialect."""

from sqlalchemy.dialects import registry

registry.register("sqlite.mysqllike", "dev.memory.dialect", "MySqlLikeDialect")
