"""The Socket.IO endpoint and its handshake."""

from collections.abc import Iterable
from wsgiref.types import StartResponse, WSGIApplication, WSGIEnvironment

from flask import Flask
from flask_socketio import SocketIO, join_room, rooms
from socketio.exceptions import ConnectionRefusedError as HandshakeRefusedError
from werkzeug.exceptions import BadRequest
from wsproto.utilities import RemoteProtocolError

from milepost.auth.tokens import Claims, decode_claims, reject_revoked_token
from milepost.errors import DATABASE_OUTAGE_ERRORS, ApiError, ErrorCode
from milepost.sync.live_updates import LocalClientManager, RedisClientManager

MAX_CLIENT_MESSAGE_BYTES = 4096


def init_sockets(app: Flask) -> None:
    redis_url = app.config["SOCKETIO_MESSAGE_QUEUE"]
    socketio = SocketIO(  # type: ignore[call-arg]
        app,
        async_mode="gevent",
        client_manager=RedisClientManager(redis_url) if redis_url else LocalClientManager(),
        # The handshake needs a token and ignores cookies, so an Origin check protects nothing.
        cors_allowed_origins=[],
        max_http_buffer_size=MAX_CLIENT_MESSAGE_BYTES,
        # Without long polling, the load balancer needs no sticky sessions.
        transports=["websocket"],
    )
    socketio.on_event("connect", _authenticate_socket)
    app.wsgi_app = _refuse_malformed_upgrades(app.wsgi_app)  # type: ignore[assignment]


def _refuse_malformed_upgrades(wsgi_app: WSGIApplication) -> WSGIApplication:
    """Answer 400 where simple-websocket lets the protocol error through as a 500."""

    def handle_request(environ: WSGIEnvironment, start_response: StartResponse) -> Iterable[bytes]:
        try:
            return wsgi_app(environ, start_response)
        except RemoteProtocolError:
            return BadRequest()(environ, start_response)

    return handle_request


def _authenticate_socket(auth: object = None) -> None:
    token = auth.get("token") if isinstance(auth, dict) else None
    if not isinstance(token, str) or not token.isascii():
        raise HandshakeRefusedError(ErrorCode.INVALID_TOKEN.code)
    try:
        _join_token_room(decode_claims(token))
    except ApiError as error:
        raise HandshakeRefusedError(error.error_code.code) from None
    except DATABASE_OUTAGE_ERRORS:
        raise HandshakeRefusedError(ErrorCode.SERVICE_UNAVAILABLE.code) from None


def _join_token_room(claims: Claims) -> None:
    room = str(claims.token_id)
    join_room(room)
    reject_revoked_token(claims)
    # A revocation during the check closes the room, but cannot disconnect a pending handshake.
    if room not in rooms():
        raise ApiError(ErrorCode.INVALID_TOKEN)
