from alembic import context
from sqlalchemy import NullPool, create_engine

from stallbook.config import DatabaseSettings, load_settings_or_exit
from stallbook.database import build_driver_url
from stallbook.models import metadata

database_url = (
    context.config.attributes.get("database_url")
    or load_settings_or_exit(DatabaseSettings).database_url
)

with create_engine(build_driver_url(database_url), poolclass=NullPool).connect() as connection:
    context.configure(connection=connection, target_metadata=metadata)
    with context.begin_transaction():
        context.run_migrations()
