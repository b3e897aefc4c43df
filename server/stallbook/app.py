"""The application factory."""

import asyncio
import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware

from stallbook.config import Settings
from stallbook.database import create_database_engine
from stallbook.error_handlers import add_error_handlers
from stallbook.gateways import Gateways
from stallbook.jobs.runner import JobRunner
from stallbook.jobs.schedule import schedule_jobs
from stallbook.live.listener import run_listener
from stallbook.live.subscriptions import SubscriptionRegistry
from stallbook.middleware.body_limit import BodyLimitMiddleware
from stallbook.middleware.cache_control import CacheControlMiddleware
from stallbook.middleware.request_log import RequestLogMiddleware
from stallbook.routers import ROUTERS
from stallbook.schemas import ErrorResponse
from stallbook.spreadsheets.downloads import XLSX_MEDIA_TYPE

MIN_GZIP_BYTES = 4096
# An .xlsx file is a zip archive.
COMPRESSED_MEDIA_TYPES = (XLSX_MEDIA_TYPE,)


@asynccontextmanager
async def run_lifespan(app: FastAPI) -> AsyncIterator[None]:
    settings, engine = app.state.settings, app.state.engine
    listener = asyncio.create_task(run_listener(settings, app.state.subscriptions))
    try:
        async with schedule_jobs(JobRunner(engine, settings.database_url)):
            yield
    finally:
        listener.cancel()
        await asyncio.wait([listener])
        await engine.dispose()


def create_api() -> FastAPI:
    """Create the routes and middleware, which are enough to generate the OpenAPI document."""
    app = FastAPI(
        title="Stallbook API",
        version="1.0.0",
        lifespan=run_lifespan,
        docs_url=None,
        redoc_url=None,
        # The route function's name becomes the function name in the app's generated client.
        generate_unique_id_function=lambda route: route.name,
        separate_input_output_schemas=False,
        responses={"4XX": {"model": ErrorResponse}, "5XX": {"model": ErrorResponse}},
    )
    add_error_handlers(app)
    # The middleware that is added last is the outermost.
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(
        GZipMiddleware,
        minimum_size=MIN_GZIP_BYTES,
        compresslevel=1,
        exclude_content_types=COMPRESSED_MEDIA_TYPES,
    )
    app.add_middleware(CacheControlMiddleware)
    app.add_middleware(RequestLogMiddleware)
    for router in ROUTERS:
        app.include_router(router)
    return app


def create_app(settings: Settings, gateways: Gateways) -> FastAPI:
    app = create_api()
    app.state.settings = settings
    app.state.gateways = gateways
    app.state.engine = create_database_engine(settings.database_url)
    app.state.subscriptions = SubscriptionRegistry()
    return app


def warm_up_process(app: FastAPI) -> None:
    """Do at start-up the work that would otherwise block the event loop during a request."""
    # FastAPI builds its routes on first use, and the OpenAPI document uses all of them.
    app.openapi()
    # Otherwise each full garbage collection scans every imported module and route.
    gc.freeze()
