import pytest

from fault_tests.invariants import assert_full_recovery
from tests.support.phone import receive_close_code, receive_event


@pytest.mark.parametrize("shutdown_mode", ["fast", "immediate"])
def test_restart_loses_nothing(load, cluster, connect_back_office, shutdown_mode):
    cluster.stop(shutdown_mode)
    try:
        load.wait_for_failures()
    finally:
        cluster.start()

    assert_full_recovery(load, connect_back_office())
    assert set(load.list_failures()) == {(503, "database_unavailable")}


def test_repeated_crashes_lose_nothing(load, cluster, connect_back_office):
    for _ in range(3):
        cluster.stop()
        cluster.start()
        load.wait_for_progress()

    assert_full_recovery(load, connect_back_office())
    assert set(load.list_failures()) == {(503, "database_unavailable")}


@pytest.mark.usefixtures("load")
def test_socket_reconnects_and_receives_events(cluster, sign_in, connect_back_office, site):
    worker = connect_back_office().insert_worker()
    phone = sign_in(worker)
    with phone.subscribe() as socket:
        cluster.stop()
        cluster.start()
        assert receive_close_code(socket) == 1013

    with phone.subscribe() as socket:
        task = connect_back_office().insert_task(worker_id=worker.id, property_id=site.id)

        assert receive_event(socket) == {"type": "task_assigned", "taskId": str(task.id)}
