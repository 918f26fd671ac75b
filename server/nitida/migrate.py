"""`python -m nitida.migrate` is `alembic upgrade head` for an installed wheel."""

from alembic import command
from alembic.config import Config

if __name__ == "__main__":
    config = Config()
    config.set_main_option("script_location", "nitida:migrations")
    command.upgrade(config, "head")
