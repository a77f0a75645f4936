"""Decision format, parser and limit checks. Pure functions on Decimal, without I/O."""
