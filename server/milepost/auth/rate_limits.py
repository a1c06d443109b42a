"""Rate limits of the auth routes."""

from flask import current_app, request

from milepost.auth.schemas import LinkRequestSchema
from milepost.extensions import limiter
from milepost.keys import hash_email


def _get_address_key() -> str:
    """Must run after the body is validated. The key is a hash, so Redis holds no address."""
    return hash_email(LinkRequestSchema().load(request.get_json())["email"]).hex()


limit_per_ip = limiter.shared_limit(lambda: current_app.config["AUTH_IP_RATE_LIMIT"], "auth-ip")

# Per route, so that password guesses cannot lock the owner out of signing in with a code.
limit_attempts_per_address = limiter.limit(
    lambda: current_app.config["AUTH_ADDRESS_RATE_LIMIT"], key_func=_get_address_key
)

limit_mail_per_address = limiter.shared_limit(
    lambda: current_app.config["MAIL_ADDRESS_RATE_LIMIT"], "mail", key_func=_get_address_key
)
