"""Tables of the scans feature."""
