from datetime import UTC, datetime


def format_timestamp(moment: datetime, *, timespec: str = "milliseconds") -> str:
    """Format an aware datetime as ISO 8601 in UTC, like JavaScript's Date.toISOString."""
    return moment.astimezone(UTC).isoformat(timespec=timespec).replace("+00:00", "Z")
