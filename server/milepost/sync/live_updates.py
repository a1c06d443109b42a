"""Delivery of Socket.IO events. Each socket is in one room, named by its token id."""

import logging
from collections.abc import Iterator, Sequence
from typing import Any
from uuid import UUID

import orjson
from flask import current_app
from redis import ConnectionPool, Redis, RedisError
from redis.client import PubSub
from socketio import Manager, PubSubManager

from milepost.config import REDIS_TIMEOUTS

logger = logging.getLogger(__name__)

SYNC_CHANGED_EVENT = "sync_changed"
REDIS_RETRY_SECONDS = 5
# Every process reads every message, so a busy process merges its uploads into one per interval.
MIN_PUBLISH_INTERVAL_SECONDS = 0.025


def notify_devices(token_ids: Sequence[UUID]) -> None:
    """Ask the devices to pull."""
    if token_ids:
        manager = current_app.extensions["socketio"].server.manager
        manager.notify_rooms([str(token_id) for token_id in token_ids])


def disconnect_devices(token_ids: Sequence[UUID]) -> None:
    server = current_app.extensions["socketio"].server
    for token_id in token_ids:
        server.start_background_task(server.close_room, str(token_id))


class LocalClientManager(Manager):
    """Reaches the sockets of this process."""

    def notify_rooms(self, rooms: list[str]) -> None:
        self.server.emit(SYNC_CHANGED_EVENT, to=rooms)

    def close_room(self, room: str, namespace: str) -> None:
        """Also disconnects the room's sockets."""
        for socket_id, _ in list(self.get_participants(namespace, room)):
            self.server.disconnect(socket_id, namespace, ignore_queue=True)
        super().close_room(room, namespace)


class RedisClientManager(PubSubManager, LocalClientManager):
    """Relays events and room closures to every process.

    A connected device trusts that it has missed no event. Unlike python-socketio's RedisManager,
    this one therefore tells its sockets to pull during and after a Redis outage.
    """

    def __init__(self, redis_url: str) -> None:
        super().__init__()
        self._publisher = Redis.from_url(redis_url, **REDIS_TIMEOUTS)
        self._subscriber_pool = ConnectionPool.from_url(
            redis_url, **{**REDIS_TIMEOUTS, "socket_timeout": None}, socket_keepalive=True
        )
        self._pending_rooms: set[str] = set()
        self._is_publishing = False

    def notify_rooms(self, rooms: list[str]) -> None:
        """Publishes in the background, so that Redis never delays an upload."""
        self._pending_rooms.update(rooms)
        if not self._is_publishing:
            self._is_publishing = True
            self.server.start_background_task(self._publish_pending_rooms)

    def _publish_pending_rooms(self) -> None:
        try:
            while self._pending_rooms:
                rooms, self._pending_rooms = list(self._pending_rooms), set()
                super().notify_rooms(rooms)
                self.server.sleep(MIN_PUBLISH_INTERVAL_SECONDS)
        finally:
            self._is_publishing = False

    def _publish(self, data: dict[str, Any]) -> None:
        try:
            self._publisher.publish(self.channel, orjson.dumps(data))
        except RedisError as error:
            logger.warning("Live update not published: %s", error)

    def _listen(self) -> Iterator[bytes]:
        has_missed_events = False
        while True:
            try:
                with PubSub(self._subscriber_pool, ignore_subscribe_messages=True) as subscription:
                    subscription.subscribe(self.channel)
                    if has_missed_events:
                        self._notify_local_sockets()
                    yield from (message["data"] for message in subscription.listen())
            except RedisError as error:
                logger.warning("Live updates not received: %s", error)
                has_missed_events = True
                self._notify_local_sockets()
                self.server.sleep(REDIS_RETRY_SECONDS)

    def _notify_local_sockets(self) -> None:
        self.server.emit(SYNC_CHANGED_EVENT, ignore_queue=True)
