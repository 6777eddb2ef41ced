"""Shopping lists, their items and their guests."""
