import gzip
import zlib
from pathlib import Path
from typing import Annotated

import typer
from rich import progress
from rich.console import Console

from ripely.core.database import create_database_engine
from ripely.core.settings import DatabaseSettings, load_settings

commands = typer.Typer()


@commands.command()
def import_products(
    path: Annotated[Path, typer.Argument(exists=True, dir_okay=False, metavar="FILE")],
) -> None:
    """Import the Open Food Facts JSONL export (.jsonl or .jsonl.gz) into DATABASE_URL.

    Running it again updates the products. Rows without a valid barcode or a name are skipped.
    """
    from ripely.products.open_food_facts import import_lines, read_lines

    engine = create_database_engine(load_settings(DatabaseSettings))
    try:
        with progress.open(
            path, "rb", description="Importing", console=Console(stderr=True)
        ) as file:
            stream = gzip.GzipFile(fileobj=file) if path.suffix == ".gz" else file
            counts = import_lines(engine, read_lines(stream))
    except (gzip.BadGzipFile, EOFError, zlib.error) as error:
        typer.echo(f"{path} is not a complete gzip file: {error}", err=True)
        raise typer.Exit(code=1) from error
    finally:
        engine.dispose()
    typer.echo(f"Imported {counts.imported_count} products; skipped {counts.skipped_count} rows.")
    if counts.imported_count == 0:
        raise typer.Exit(code=1)
