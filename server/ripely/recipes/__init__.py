"""Recipe suggestions and saved recipes."""
