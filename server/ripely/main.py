"""The composition root of the API."""

import asyncio
import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from importlib.metadata import version

from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware
from pydantic.alias_generators import to_camel

from ripely.accounts.auth_router import router as auth_router
from ripely.accounts.identity_tokens import IdentityKeys, create_published_keys
from ripely.accounts.router import router as accounts_router
from ripely.catalog.matching import build_food_index
from ripely.catalog.router import router as catalog_router
from ripely.catalog.service import load_catalog
from ripely.checkups.router import router as checkups_router
from ripely.core.error_handlers import add_error_handlers
from ripely.core.errors import ErrorResponse
from ripely.core.health import router as health_router
from ripely.core.logs import configure_logging
from ripely.core.middleware import RequestContextMiddleware, RequestLimitMiddleware
from ripely.core.resources import Resources, create_resources
from ripely.core.settings import Settings
from ripely.families.router import router as families_router
from ripely.pantries.router import router as pantries_router
from ripely.products.router import router as products_router
from ripely.recipes.library import load_library
from ripely.recipes.router import router as recipes_router
from ripely.scans.router import router as scans_router
from ripely.shopping_lists.items_router import router as list_items_router
from ripely.shopping_lists.router import router as lists_router
from ripely.subscriptions.purchases import PurchaseVerifier, UnavailablePurchaseVerifier
from ripely.subscriptions.router import router as subscriptions_router
from ripely.sync.live import LiveHub
from ripely.sync.router import router as sync_router

# Above what a large request allocates, so that its objects are freed before a collection.
GC_ALLOCATION_THRESHOLD = 20_000

ROUTERS = [
    sync_router,
    pantries_router,
    list_items_router,
    lists_router,
    auth_router,
    accounts_router,
    families_router,
    subscriptions_router,
    catalog_router,
    scans_router,
    products_router,
    recipes_router,
    checkups_router,
    health_router,
]


@asynccontextmanager
async def run_lifespan(app: FastAPI) -> AsyncIterator[None]:
    resources: Resources = app.state.resources
    pool_size = resources.settings.database_pool_size
    app.state.database_semaphore = asyncio.Semaphore(pool_size)
    app.state.storage_semaphore = asyncio.Semaphore(max(1, pool_size // 2))
    app.state.live_hub = hub = LiveHub(resources.settings)
    listener = asyncio.create_task(hub.listen())
    await hub.has_attempted_connection.wait()
    yield
    listener.cancel()
    with suppress(asyncio.CancelledError):
        await listener
    resources.engine.dispose()


def create_api() -> FastAPI:
    """Create the routes without their resources, which is enough for the OpenAPI document."""
    app = FastAPI(
        title="Ripely",
        version=version("ripely"),
        lifespan=run_lifespan,
        docs=None,
        responses={"4XX": {"model": ErrorResponse, "description": "The request was refused."}},
        generate_unique_id_function=lambda route: to_camel(route.name),
    )
    for router in ROUTERS:
        app.include_router(router)
    add_error_handlers(app)
    app.add_middleware(GZipMiddleware, minimum_size=4096, compresslevel=1)
    app.add_middleware(RequestLimitMiddleware)
    app.add_middleware(RequestContextMiddleware)
    return app


def create_app(
    resources: Resources, *, purchase_verifier: PurchaseVerifier, identity_keys: IdentityKeys
) -> FastAPI:
    app = create_api()
    app.state.resources = resources
    app.state.purchase_verifier = purchase_verifier
    app.state.identity_keys = identity_keys
    # Parsing the data files here keeps that out of the first requests.
    load_catalog()
    build_food_index()
    load_library()
    return app


def create_production_app() -> FastAPI:
    configure_logging()
    app = create_app(
        create_resources(Settings()),
        purchase_verifier=UnavailablePurchaseVerifier(),
        identity_keys=create_published_keys(),
    )
    # Otherwise each full garbage collection stalls a request while it visits every loaded module.
    gc.freeze()
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)
    return app
