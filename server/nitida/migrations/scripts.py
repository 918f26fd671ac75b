from importlib.resources import files

from alembic import op


def execute_script(file_name: str) -> None:
    """Run a file of `sql/` verbatim, without bind-parameter parsing."""
    script = files("nitida.migrations").joinpath("sql", file_name).read_text(encoding="utf-8")
    op.get_bind().exec_driver_sql(script, execution_options={"no_parameters": True})
