"""The operator command that runs recognition on local files, without a database."""

import json
from pathlib import Path
from typing import Annotated

import typer

from ripely.catalog.vocabulary import Language
from ripely.core.logs import configure_logging
from ripely.recognition.dispatch import ScanKind, recognize_content
from ripely.recognition.errors import UnreadableFileError
from ripely.recognition.model_server import create_model_server


def recognize_files(
    kind: ScanKind,
    paths: Annotated[list[Path], typer.Argument(exists=True, dir_okay=False, metavar="FILE...")],
    language: Annotated[Language, typer.Option(help="The profile's language.")] = Language.EN,
    model_server_url: Annotated[str | None, typer.Option(envvar="MODEL_SERVER_URL")] = None,
    model_server_model: Annotated[str, typer.Option(envvar="MODEL_SERVER_MODEL")] = "",
) -> None:
    """Run the worker's recognition on each FILE and print one JSON line per file.

    A voice file holds one UTF-8 transcript. A file that fails prints an empty result and
    a message on standard error, and the exit status is 1.
    """
    configure_logging(is_development=True)
    model_server = create_model_server(model_server_url, model_server_model)
    empty_result: dict[str, object] = (
        {"date": None, "values": {}} if kind is ScanKind.CHECKUP else {"draftItems": []}
    )
    has_failed = False
    for path in paths:
        try:
            result = recognize_content(kind, path.read_bytes(), language, model_server)
            typer.echo(result.model_dump_json(by_alias=True))
        except (UnreadableFileError, UnicodeDecodeError) as error:
            typer.echo(f"{path}: {error}", err=True)
            typer.echo(json.dumps(empty_result))
            has_failed = True
    if has_failed:
        raise typer.Exit(code=1)
