"""The SQL examples of `docs/back-office.md`, run with the role that it describes."""

import re
from uuid import uuid4

import psycopg
import pytest

from tests.support.databases import SERVER_DIRECTORY, create_database, execute_on_cluster

GUIDE_PATH = SERVER_DIRECTORY.parent / "docs" / "back-office.md"


@pytest.fixture
def guide_examples():
    return re.findall(r"```sql\n(.*?)```", GUIDE_PATH.read_text(encoding="utf-8"), re.DOTALL)


@pytest.fixture
def restricted_back_office(guide_examples, template_url, connect_back_office, exit_stack):
    """A connection to a new database, as the role that the guide's first example creates."""
    role_name = f"nitida_test_{uuid4().hex[:12]}"
    exit_stack.callback(execute_on_cluster, f"DROP ROLE IF EXISTS {role_name}")
    back_office = connect_back_office(exit_stack.enter_context(create_database(template_url)))
    back_office.execute(guide_examples[0].replace("nitida_back_office", role_name))
    back_office.execute(f"GRANT {role_name} TO CURRENT_USER")
    back_office.execute(f"SET ROLE {role_name}")
    return back_office


def test_guide_examples_run_with_the_guides_role(restricted_back_office, guide_examples):
    for example in guide_examples[1:]:
        cursor = restricted_back_office.execute(example)

        is_write = example.startswith(("INSERT", "UPDATE", "DELETE"))
        assert cursor.rowcount > 0 or not is_write, example


@pytest.mark.parametrize(
    "statement",
    [
        "SELECT * FROM sign_in_codes",
        "SELECT id FROM auth_sessions",
        "SELECT access_code FROM property_secrets",
        "DELETE FROM access_grants",
        "TRUNCATE tasks CASCADE",
    ],
)
def test_guides_role_has_no_further_privilege(restricted_back_office, statement):
    with pytest.raises(psycopg.errors.InsufficientPrivilege):
        restricted_back_office.execute(statement)
