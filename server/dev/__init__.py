"""The development entry point, its stand-ins and its seed data. Not part of the wheel."""
