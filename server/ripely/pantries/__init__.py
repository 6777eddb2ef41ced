"""Pantry items."""
