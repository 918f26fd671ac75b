import os
import signal
from contextlib import closing
from http.client import HTTPConnection
from uuid import uuid4

import pytest

from fault_tests.invariants import assert_full_recovery
from fault_tests.load import CONNECTION_FAILURE, PHOTO
from nitida.clock import get_utc_now
from tests.support.servers import WAIT_TIMEOUT_SECONDS, wait_until

COUNT_BLOCKED_INSERTS = """
    SELECT count(*) FROM pg_locks WHERE relation = 'task_photos'::regclass AND NOT granted
"""


def kill_workers(server):
    """Kill both, since either could hold the upload. uvicorn starts new ones."""
    for pid in server.list_worker_pids():
        os.kill(pid, signal.SIGKILL)


def test_kill_of_one_process_loses_nothing(load, server, back_office):
    os.kill(server.list_worker_pids()[0], signal.SIGKILL)
    wait_until(lambda: len(server.list_worker_pids()) == 3)

    assert_full_recovery(load, back_office)


def test_kill_between_file_write_and_commit_loses_nothing(load, server, back_office):
    with back_office.connection.transaction():
        # An upload inserts its record after it has written its files, and waits here.
        back_office.execute("LOCK TABLE task_photos IN SHARE MODE")
        wait_until(lambda: back_office.execute(COUNT_BLOCKED_INSERTS).fetchone().count)
        kill_workers(server)

    assert_full_recovery(load, back_office)
    assert CONNECTION_FAILURE in load.list_failures()


@pytest.mark.usefixtures("load")
def test_upload_killed_during_transfer_can_be_repeated(server, sign_in, back_office, site):
    worker = back_office.insert_worker()
    task = back_office.insert_task(worker_id=worker.id, property_id=site.id, status="in_progress")
    phone = sign_in(worker)
    fields = {"id": str(uuid4()), "kind": "before", "takenAt": get_utc_now().isoformat()}
    path = f"/tasks/{task.id}/photos"
    request = phone.build_request("POST", path, data=fields, files={"file": PHOTO})
    body = request.read()

    address = phone.base_url.netloc.decode()
    with closing(HTTPConnection(address, timeout=WAIT_TIMEOUT_SECONDS)) as connection:
        headers = {**request.headers, "Expect": "100-continue"}
        connection.request("POST", path, body[: len(body) // 2], headers)
        # uvicorn sends this line once the endpoint has begun to read the body.
        assert connection.sock.recv(1024).startswith(b"HTTP/1.1 100")
        kill_workers(server)

    assert phone.send(request).status_code == 201
    assert len(back_office.select_rows("task_photos", task_id=task.id)) == 1
