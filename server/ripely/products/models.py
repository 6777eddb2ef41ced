"""Tables of the products feature."""
