"""The operator command that runs recognition on local files, without a database."""

import json
from enum import StrEnum
from pathlib import Path
from typing import Annotated

import typer

from ripely.catalog.vocabulary import Language
from ripely.recognition.errors import UnreadableFileError
from ripely.recognition.model_server import ModelServer, ModelServerError, create_model_server


class RecognitionKind(StrEnum):
    RECEIPT = "receipt"
    FRIDGE = "fridge"
    VOICE = "voice"
    CHECKUP = "checkup"


def recognize_files(
    kind: RecognitionKind,
    paths: Annotated[list[Path], typer.Argument(exists=True, dir_okay=False, metavar="FILE...")],
    language: Annotated[Language, typer.Option(help="The profile's language.")] = Language.EN,
    model_server_url: Annotated[str | None, typer.Option(envvar="MODEL_SERVER_URL")] = None,
    model_server_model: Annotated[str, typer.Option(envvar="MODEL_SERVER_MODEL")] = "",
) -> None:
    """Run the worker's recognition on each FILE and print one JSON line per file.

    A voice file holds one UTF-8 transcript. A file that fails prints an empty result and
    a message on standard error, and the exit status is 1.
    """
    model_server = create_model_server(model_server_url, model_server_model)
    empty_result: dict[str, object] = (
        {"date": None, "values": {}} if kind is RecognitionKind.CHECKUP else {"draftItems": []}
    )
    has_failed = False
    for path in paths:
        try:
            typer.echo(recognize_file(kind, path, language, model_server))
        except (UnreadableFileError, ModelServerError, UnicodeDecodeError) as error:
            typer.echo(f"{path}: {error}", err=True)
            typer.echo(json.dumps(empty_result))
            has_failed = True
    if has_failed:
        raise typer.Exit(code=1)


def recognize_file(
    kind: RecognitionKind, path: Path, language: Language, model_server: ModelServer | None
) -> str:
    """Return the result as JSON. Imports are local so that other commands do not load OCR."""
    match kind:
        case RecognitionKind.RECEIPT:
            from ripely.recognition.receipt.reader import recognize_receipt

            return recognize_receipt(path.read_bytes(), language).model_dump_json(by_alias=True)
        case RecognitionKind.FRIDGE:
            from ripely.recognition.fridge.reader import recognize_fridge

            result = recognize_fridge(path.read_bytes(), language, model_server)
            return result.model_dump_json(by_alias=True)
        case RecognitionKind.VOICE:
            from ripely.recognition.voice.parser import parse_transcript

            transcript = path.read_text(encoding="utf-8-sig")
            return parse_transcript(transcript, language).model_dump_json(by_alias=True)
        case RecognitionKind.CHECKUP:
            from ripely.recognition.checkup.reader import recognize_checkup

            return recognize_checkup(path.read_bytes(), language).model_dump_json(by_alias=True)
