"""Barcode lookup."""
