"""The operator's commands. Each imports what it needs, so that the others start quickly."""

import json
import sys
from datetime import timedelta
from typing import TYPE_CHECKING, Annotated

import typer
from sqlmodel import Session

from ripely.core.database import create_database_engine
from ripely.core.logs import configure_logging
from ripely.core.settings import DatabaseSettings, Settings, load_settings
from ripely.core.task_queue import AI_QUEUE, DEFAULT_QUEUE
from ripely.products.commands import commands as product_commands
from ripely.recognition.commands import recognize_files
from ripely.subscriptions.models import Tier

if TYPE_CHECKING:
    from celery import Celery


SHUTDOWN_TIMEOUT_SECONDS = 20
# Longer than a proxy's usual 60 s, so that the proxy is the side that closes an idle connection.
KEEP_ALIVE_SECONDS = 75
# The app sends nothing on its socket.
MAX_SOCKET_MESSAGE_BYTES = 1024

app = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)
app.add_typer(product_commands)
app.command()(recognize_files)


def create_production_worker() -> "Celery":
    from ripely.core.resources import create_resources
    from ripely.worker import create_worker

    configure_logging()
    return create_worker(create_resources(load_settings(Settings)))


@app.command("serve")
def run_api(
    host: str = "127.0.0.1",
    port: int = 8000,
    processes: Annotated[int, typer.Option(min=1)] = 1,
) -> None:
    """Serve the API."""
    import uvicorn

    load_settings(Settings)
    configure_logging()
    uvicorn.run(
        "ripely.main:create_production_app",
        factory=True,
        host=host,
        port=port,
        workers=processes,
        log_config=None,
        access_log=False,
        server_header=False,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
        timeout_keep_alive=KEEP_ALIVE_SECONDS,
        ws_max_size=MAX_SOCKET_MESSAGE_BYTES,
        ws_per_message_deflate=False,
    )


@app.command("worker")
def run_worker(
    processes: Annotated[int, typer.Option(min=1)] = 2,
    queues: Annotated[str, typer.Option(help="Comma-separated.")] = f"{DEFAULT_QUEUE},{AI_QUEUE}",
) -> None:
    """Run background jobs: recognition and recipes (ai), mail and clean-up (default)."""
    from ripely.recognition.prerequisites import find_missing_prerequisites

    celery = create_production_worker()
    if AI_QUEUE in queues.split(",") and (problems := find_missing_prerequisites()):
        sys.exit("\n".join(problems))
    celery.worker_main(["--quiet", "worker", f"--concurrency={processes}", f"--queues={queues}"])


@app.command("scheduler")
def run_scheduler() -> None:
    """Enqueue the periodic jobs. Run one for the whole deployment."""
    # The base scheduler keeps its state in memory. The jobs' deadlines are in the database.
    create_production_worker().start(["--quiet", "beat", "--scheduler=celery.beat:Scheduler"])


@app.command("migrate")
def run_migrations() -> None:
    """Upgrade the database at DATABASE_URL to the current schema."""
    from ripely.migrations import migrate_database

    migrate_database(create_database_engine(load_settings(DatabaseSettings)))


@app.command()
def grant_plan(
    email: str, tier: Tier, days: Annotated[int, typer.Option(min=1, max=36_500)] = 365
) -> None:
    """Give the account at EMAIL a plan without a purchase. The free tier ends the grant."""
    from ripely.accounts.schemas import normalize_email
    from ripely.accounts.service import find_user_by_email
    from ripely.subscriptions import service

    with Session(create_database_engine(load_settings(DatabaseSettings))) as session:
        user = find_user_by_email(session, str(normalize_email(email)))
        if user is None:
            sys.exit(f"No account has the email {email}.")
        service.grant_plan(session, user_id=user.id, tier=tier, duration=timedelta(days=days))
        session.commit()
        typer.echo(
            f"{user.email} has the {service.get_status(session, user_id=user.id).tier} tier."
        )


@app.command()
def export_openapi() -> None:
    """Print the OpenAPI document."""
    from ripely.main import create_api

    typer.echo(json.dumps(create_api().openapi(), indent=2, ensure_ascii=False))
