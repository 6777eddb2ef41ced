"""Health checkup records."""
