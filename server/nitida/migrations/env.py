import logging

from alembic import context
from sqlalchemy import create_engine

from nitida.database import build_engine_url
from nitida.models import Base
from nitida.settings import DatabaseSettings, load_settings

logging.basicConfig(format="%(message)s")
logging.getLogger("alembic.runtime.migration").setLevel(logging.INFO)

engine = create_engine(
    build_engine_url(load_settings(DatabaseSettings)),
    # The trigger functions name this schema, whatever the database's default is.
    connect_args={"options": "-c search_path=public"},
)
with engine.connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()
engine.dispose()
