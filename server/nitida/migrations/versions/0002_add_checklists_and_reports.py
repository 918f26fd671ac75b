"""Add checklists, problem reports and the next guest's arrival."""

from nitida.migrations.scripts import execute_script

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    execute_script("0002_tables.sql")
    execute_script("0002_triggers.sql")


def downgrade() -> None:
    execute_script("0002_downgrade.sql")
