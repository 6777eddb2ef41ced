"""Tables of the recipes feature."""
