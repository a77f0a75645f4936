"""Six model providers over their four wire formats."""
