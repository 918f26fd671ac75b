import pytest
from psycopg.pq import TransactionStatus
from sqlalchemy import Engine, event

from tests.support.openapi import OPERATIONS

READ_OPERATION_NAMES = [name for name in OPERATIONS if name.startswith("GET")]


@pytest.mark.parametrize("operation_name", READ_OPERATION_NAMES)
def test_read_sends_no_rollback_that_would_discard_prepared_statements(
    phone, sample_requests, exit_stack, operation_name
):
    rolled_back_states = []

    def record_state(connection):
        rolled_back_states.append(connection.connection.driver_connection.info.transaction_status)

    event.listen(Engine, "rollback", record_state)
    exit_stack.callback(event.remove, Engine, "rollback", record_state)

    sample_requests.send_request(phone, operation_name).raise_for_status()

    assert TransactionStatus.INTRANS not in rolled_back_states
