"""The application factory."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI

from stallbook.config import Settings
from stallbook.database import create_database_engine
from stallbook.error_handlers import add_error_handlers
from stallbook.gateways import Gateways
from stallbook.routers import ROUTERS
from stallbook.schemas import ErrorResponse


@asynccontextmanager
async def run_lifespan(app: FastAPI) -> AsyncIterator[None]:
    yield
    await app.state.engine.dispose()


def create_app(settings: Settings, gateways: Gateways) -> FastAPI:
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
    app.state.settings = settings
    app.state.gateways = gateways
    app.state.engine = create_database_engine(settings.database_url)
    add_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    return app
