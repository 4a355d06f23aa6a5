"""Gunicorn's settings. WEB_CONCURRENCY sets the process count, and `--bind` the address."""

from typeloupe.logs import RedactingFormatter

wsgi_app = "typeloupe.wsgi:app"

# A match occupies a thread while it waits for a worker. With more threads than
# MAX_QUEUED_TASKS, some always remain to serve previews and to refuse promptly.
worker_class = "gthread"
threads = 48
# Longer than a load balancer's usual 60 s, so that it never reuses a closing connection.
keepalive = 75
limit_request_line = 8190
graceful_timeout = 20
control_socket_disable = True

# TRUSTED_PROXY_COUNT alone decides whether forwarding headers count.
secure_scheme_headers = {}

logconfig_dict = {
    "formatters": {"redacting": {"()": RedactingFormatter}},
    "handlers": {"stderr": {"class": "logging.StreamHandler", "formatter": "redacting"}},
    "root": {"level": "WARNING", "handlers": ["stderr"]},
    "loggers": {
        "gunicorn.error": {"level": "INFO", "propagate": True},
        # The app writes the access log.
        "gunicorn.access": {"level": "WARNING"},
    },
}
