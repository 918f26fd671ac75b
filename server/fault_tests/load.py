"""Phones that work through tasks in the background, and retry as the app's queue does."""

import json
import threading
import time
from concurrent.futures import ThreadPoolExecutor
from contextlib import closing, suppress
from dataclasses import dataclass, field
from uuid import UUID

import httpx2
import psycopg

from tests.support.back_office import BackOffice
from tests.support.images import create_camera_jpeg
from tests.support.phone import Phone, get_refusal
from tests.support.servers import wait_until
from tests.support.workflow import perform_task

PHOTO = create_camera_jpeg(800, 600)
RETRY_DELAY_SECONDS = 0.1
RECOVERY_TIMEOUT_SECONDS = 90
MIN_FAILURE_COUNT = 40
CONNECTION_FAILURE = "connection failure"
STATUS_BY_ACTION = {"accept": "accepted", "start": "in_progress", "complete": "completed"}


class RetryingPhone(Phone):
    """Repeats a request after a connection failure or a 5xx status, and records why."""

    def __init__(self, server, token):
        super().__init__(server, token)
        self.failures = []

    def send(self, request, **options):
        deadline = time.monotonic() + RECOVERY_TIMEOUT_SECONDS
        while time.monotonic() < deadline:
            try:
                response = super().send(request, **options)
            except httpx2.TransportError:
                self.failures.append(CONNECTION_FAILURE)
            else:
                if not response.is_server_error:
                    return response
                self.failures.append(get_refusal(response))
            time.sleep(RETRY_DELAY_SECONDS)
        raise TimeoutError(f"{request.method} {request.url.path}: {self.failures[-1]}")


@dataclass
class Assignment:
    """A worker's phone and property, and what the server has acknowledged of the work there."""

    phone: RetryingPhone
    worker_id: UUID
    property_id: UUID
    item_ids: list
    responses: list = field(default_factory=list)
    completed_task_ids: list = field(default_factory=list)


class Load:
    def __init__(self, database_url, assignments):
        self._database_url = database_url
        self.assignments = assignments
        self._should_stop = threading.Event()
        self._executor = ThreadPoolExecutor(len(assignments))
        self._futures = [self._executor.submit(self._perform_tasks, item) for item in assignments]

    def list_failures(self):
        return [failure for item in self.assignments for failure in item.phone.failures]

    def wait_for_failures(self):
        wait_until(lambda: len(self.list_failures()) >= MIN_FAILURE_COUNT)

    def wait_for_progress(self):
        """Return once every phone has completed a further task."""
        start_counts = [len(item.completed_task_ids) for item in self.assignments]

        def has_progressed():
            for future in self._futures:
                if future.done():
                    future.result()
            counts = [len(item.completed_task_ids) for item in self.assignments]
            return all(map(int.__gt__, counts, start_counts))

        wait_until(has_progressed, RECOVERY_TIMEOUT_SECONDS)

    def stop(self):
        """Let each phone finish its current task, and raise any phone's error."""
        self._should_stop.set()
        self._executor.shutdown()
        for future in self._futures:
            future.result()

    def _insert_task(self, assignment):
        """Return the new task, or None while PostgreSQL is down."""
        with suppress(psycopg.OperationalError), closing(BackOffice(self._database_url)) as office:
            return office.insert_task(
                worker_id=assignment.worker_id, property_id=assignment.property_id
            )

    def _perform_tasks(self, assignment):
        while not self._should_stop.is_set():
            task_id = wait_until(lambda: self._insert_task(assignment), RECOVERY_TIMEOUT_SECONDS).id
            for response in perform_task(assignment.phone, task_id, assignment.item_ids, PHOTO):
                # This answers a repeated transition whose first response was lost.
                is_repeat = response.status_code == 409 and is_applied_transition(response)
                assert response.is_success or is_repeat, f"{response.request}: {response.text}"
                assignment.responses.append(response)
            assignment.completed_task_ids.append(task_id)


def is_applied_transition(response):
    body = response.json()
    if body["code"] != "invalid_transition":
        return False
    action = json.loads(response.request.content)["action"]
    return body["task"]["status"] == STATUS_BY_ACTION[action]
