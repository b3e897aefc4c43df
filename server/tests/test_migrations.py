from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from stallbook.models import metadata


def test_migrations_match_models(sync_engine):
    with sync_engine.connect() as connection:
        differences = compare_metadata(MigrationContext.configure(connection), metadata)

    assert differences == []
