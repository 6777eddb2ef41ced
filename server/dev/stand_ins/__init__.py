"""Local replacements for the services that a deployment provides."""
