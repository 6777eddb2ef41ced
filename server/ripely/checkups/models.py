"""Tables of the checkups feature."""
