"""The one synchronization mechanism of pantries and shopping lists."""
