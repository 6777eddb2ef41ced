"""The API with its stand-ins handed in."""

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dev.router import router
from dev.settings import create_dev_settings
from dev.stand_ins.identity import FakeIdentityProvider
from dev.stand_ins.purchases import FakePurchaseVerifier
from ripely.accounts.identity_tokens import IdentityKeys
from ripely.core.logs import configure_logging
from ripely.core.resources import create_resources
from ripely.main import create_app


def create_dev_app() -> FastAPI:
    configure_logging(is_development=True)
    identity_provider = FakeIdentityProvider()
    app = create_app(
        create_resources(create_dev_settings()),
        purchase_verifier=FakePurchaseVerifier(),
        identity_keys=IdentityKeys(apple=identity_provider, google=identity_provider),
    )
    app.state.identity_provider = identity_provider
    app.include_router(router)
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=r"http://(localhost|127\.0\.0\.1)(:\d+)?",
        allow_methods=["*"],
        allow_headers=["*"],
    )
    return app
