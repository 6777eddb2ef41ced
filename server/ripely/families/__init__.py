"""Family groups, which share one pantry and one list."""
