from datetime import UTC, datetime

# The lower bound of the schema's time constraints.
EARLIEST_TIME = datetime(2000, 1, 1, tzinfo=UTC)


def get_utc_now() -> datetime:
    return datetime.now(UTC)


def clamp_client_time(value: datetime, *, earliest: datetime | None = None) -> datetime:
    """Limit a phone's timestamp to the range from `earliest` to now."""
    return min(max(value, earliest or EARLIEST_TIME), get_utc_now()).astimezone(UTC)
