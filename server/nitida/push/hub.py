"""Routes database events to the sockets of this process."""

import asyncio
import json
from collections import defaultdict
from collections.abc import Iterator
from contextlib import contextmanager
from enum import IntEnum
from typing import Literal
from uuid import UUID

from nitida.auth.tokens import Identity
from nitida.schemas import ApiModel

MAX_QUEUED_MESSAGES = 10_000


class CloseCode(IntEnum):
    TRY_AGAIN_LATER = 1013
    UNAUTHORIZED = 4401


class DatabaseEvent(ApiModel):
    """The payload of a trigger's `pg_notify`."""

    type: Literal["task_assigned", "task_updated", "task_cancelled", "access_revoked"]
    worker_id: UUID
    task_id: UUID | None = None
    # With `access_revoked`: the session that ended, or None for all of the worker's sessions.
    session_id: UUID | None = None


class Subscription:
    """The outgoing queue of one socket: messages, or a code to close it with."""

    def __init__(self, identity: Identity) -> None:
        self.identity = identity
        self.queue: asyncio.Queue[str | CloseCode] = asyncio.Queue()
        self._is_closed = False

    def enqueue_message(self, message: str) -> None:
        if self.queue.qsize() >= MAX_QUEUED_MESSAGES:
            # The phone syncs when it reconnects, so the dropped messages lose nothing.
            self.close(CloseCode.TRY_AGAIN_LATER)
        elif not self._is_closed:
            self.queue.put_nowait(message)

    def close(self, code: CloseCode) -> None:
        if not self._is_closed:
            self._is_closed = True
            self.queue.put_nowait(code)


class EventHub:
    def __init__(self) -> None:
        # Set while the LISTEN connection is up.
        self.is_listening = asyncio.Event()
        self._subscriptions: defaultdict[UUID, set[Subscription]] = defaultdict(set)

    @contextmanager
    def subscribe(self, identity: Identity) -> Iterator[Subscription]:
        subscription = Subscription(identity)
        self._subscriptions[identity.worker_id].add(subscription)
        try:
            yield subscription
        finally:
            self._subscriptions[identity.worker_id].remove(subscription)
            if not self._subscriptions[identity.worker_id]:
                del self._subscriptions[identity.worker_id]

    def publish_event(self, event: DatabaseEvent) -> None:
        for subscription in self._subscriptions.get(event.worker_id, ()):
            if event.type != "access_revoked":
                message = json.dumps({"type": event.type, "taskId": str(event.task_id)})
                subscription.enqueue_message(message)
            elif event.session_id in (None, subscription.identity.session_id):
                subscription.close(CloseCode.UNAUTHORIZED)

    def stop_listening(self) -> None:
        """Close every socket, since events are being lost. Each phone syncs on reconnection."""
        self.is_listening.clear()
        for subscriptions in self._subscriptions.values():
            for subscription in subscriptions:
                subscription.close(CloseCode.TRY_AGAIN_LATER)
