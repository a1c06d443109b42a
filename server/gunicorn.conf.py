"""gunicorn reads this file from the working directory. WEB_CONCURRENCY sets the worker count."""

import os

wsgi_app = "milepost.app:create_app()"
bind = f"0.0.0.0:{os.environ.get('PORT', '8000')}"

# Each open socket holds a connection, so workers run greenlets instead of threads.
worker_class = "gevent"
worker_connections = 10_000

# Longer than the proxy's idle timeout, so that the proxy is the side that closes a connection.
keepalive = 130
# Sockets never finish on their own, so a shutdown always waits this long.
graceful_timeout = 5

control_socket_disable = True

# The format has no IP address, query string or header.
accesslog = "-"
access_log_format = "%(t)s %(m)s %(U)s %(s)s %(M)sms"
