"""Uploaded media and recognition jobs."""
