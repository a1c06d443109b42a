"""Identifies a client for the per-IP rate limits."""

from ipaddress import IPv6Address, IPv6Network

from flask_limiter.util import get_remote_address

# An IPv6 subscriber can choose any address in a network of this size.
SUBSCRIBER_PREFIX_LENGTH = 64


def get_client_key() -> str:
    """Return the client's IPv4 address or IPv6 network."""
    remote_address = get_remote_address()
    try:
        address = IPv6Address(remote_address)
    except ValueError:
        return remote_address
    return str(
        address.ipv4_mapped or IPv6Network((address, SUBSCRIBER_PREFIX_LENGTH), strict=False)
    )
