"""The operator's commands. Each imports what it needs, so that the others start quickly."""

import json

import typer

from ripely.core.database import create_database_engine
from ripely.core.settings import DatabaseSettings
from ripely.products.commands import commands as product_commands
from ripely.recognition.commands import recognize_files

app = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)
app.add_typer(product_commands)
app.command()(recognize_files)


@app.command("migrate")
def run_migrations() -> None:
    """Upgrade the database at DATABASE_URL to the current schema."""
    from ripely.migrations import migrate_database

    migrate_database(create_database_engine(DatabaseSettings()))


@app.command()
def export_openapi() -> None:
    """Print the OpenAPI document."""
    from ripely.main import create_api

    typer.echo(json.dumps(create_api().openapi(), indent=2, ensure_ascii=False))
