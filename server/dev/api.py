"""The API with its stand-ins handed in, and the routes that control them."""

from fastapi import APIRouter, FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dev.settings import MAIL_DIRECTORY, create_dev_settings
from dev.stand_ins import smtp
from ripely.core.logs import configure_logging
from ripely.core.resources import create_resources
from ripely.main import create_app

router = APIRouter(prefix="/dev", include_in_schema=False)


@router.get("/mail")
def list_mail(to: str | None = None) -> list[smtp.ReceivedMail]:
    return [mail for mail in smtp.list_mail(MAIL_DIRECTORY) if to in (None, mail.to)]


def create_dev_app() -> FastAPI:
    configure_logging(is_development=True)
    app = create_app(create_resources(create_dev_settings()))
    app.include_router(router)
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=r"http://(localhost|127\.0\.0\.1)(:\d+)?",
        allow_methods=["*"],
        allow_headers=["*"],
    )
    return app
