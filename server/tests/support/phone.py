import json
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from ipaddress import IPv4Address
from itertools import count
from uuid import uuid4

import httpx2
import pytest
from websockets.exceptions import ConnectionClosed
from websockets.sync.client import connect

from nitida.clock import get_utc_now
from tests.support.back_office import PROPERTY_LAT, PROPERTY_LNG
from tests.support.images import create_jpeg
from tests.support.servers import WAIT_TIMEOUT_SECONDS

CLIENT_ADDRESSES = (str(IPv4Address("198.18.0.0") + index) for index in count(1))


class Phone(httpx2.Client):
    """An API client. Each has its own forwarded address, and so its own rate limits."""

    def __init__(self, server, token=None):
        super().__init__(
            base_url=server.url,
            headers={"X-Forwarded-For": next(CLIENT_ADDRESSES)},
            timeout=WAIT_TIMEOUT_SECONDS,
            transport=httpx2.HTTPTransport(verify=False),
        )
        self.token = token
        if token:
            self.headers["Authorization"] = f"Bearer {token}"

    def request_code(self, email):
        return self.post("/auth/code", json={"email": email})

    def verify_code(self, email, code):
        return self.post("/auth/verify", json={"email": email, "code": code})

    def sync_tasks(self, since=None):
        return (
            self.get("/tasks", params={"since": since} if since else {}).raise_for_status().json()
        )

    def get_task(self, task_id):
        return self.get(f"/tasks/{task_id}").raise_for_status().json()

    def post_transition(self, task_id, action, at=None, **fields):
        body = {"action": action, "at": (at or get_utc_now()).isoformat(), **fields}
        return self.post(f"/tasks/{task_id}/transition", json=body)

    def upload_photo(self, task_id, kind="before", **options):
        return self._upload_file(f"/tasks/{task_id}/photos", kind=kind, **options)

    def upload_report_photo(self, report_id, **options):
        return self._upload_file(f"/reports/{report_id}/photos", **options)

    def upload_required_photos(self, task_id):
        for kind in ("before", "after"):
            self.upload_photo(task_id, kind).raise_for_status()

    def request_access(self, task_id, **fields):
        body = {"lat": PROPERTY_LAT, "lng": PROPERTY_LNG, "accuracyM": 20, **fields}
        return self.post(f"/tasks/{task_id}/access", json=body)

    def put_tick(self, task_id, item_id, checked=True):
        body = {"checked": checked, "at": get_utc_now().isoformat()}
        return self.put(f"/tasks/{task_id}/checklist/{item_id}", json=body)

    def post_report(self, task_id, **fields):
        body = {
            "id": str(uuid4()),
            "category": "damage",
            "description": "The lamp is broken.",
            "urgent": False,
            "reportedAt": get_utc_now().isoformat(),
            "photoCount": 0,
            **fields,
        }
        return self.post_json(f"/tasks/{task_id}/reports", json.dumps(body))

    def post_json(self, path, content):
        return self.post(path, content=content, headers={"Content-Type": "application/json"})

    def open_socket(self):
        return connect(f"ws://{self.base_url.netloc.decode()}/events", proxy=None)

    @contextmanager
    def subscribe(self):
        with self.open_socket() as socket:
            socket.send(json.dumps({"token": self.token}))
            assert receive_event(socket) == {"type": "heartbeat"}
            yield socket

    def _upload_file(self, path, content=None, **fields):
        return self.post(
            path,
            data={"id": str(uuid4()), "takenAt": get_utc_now().isoformat(), **fields},
            files={"file": ("photo.jpg", create_jpeg() if content is None else content)},
        )


def receive_event(socket):
    return json.loads(socket.recv(WAIT_TIMEOUT_SECONDS))


def receive_close_code(socket):
    with pytest.raises(ConnectionClosed) as closure:
        receive_event(socket)
    return closure.value.rcvd.code


def get_refusal(response):
    return response.status_code, response.json().get("code")


def send_concurrently(send_functions):
    with ThreadPoolExecutor(len(send_functions)) as executor:
        return list(executor.map(lambda send_request: send_request(), send_functions))


def get_sorted_statuses(responses):
    return sorted(response.status_code for response in responses)
