"""Create the roster, properties, tasks, photos, access grants and sign-in tables."""

from nitida.migrations.scripts import execute_script

revision = "0001"
down_revision = None


def upgrade() -> None:
    execute_script("0001_tables.sql")
    execute_script("0001_triggers.sql")


def downgrade() -> None:
    execute_script("0001_downgrade.sql")
