from datetime import UTC, datetime, timedelta

MAX_CLOCK_DIFFERENCE = timedelta(minutes=5)


def get_current_time() -> datetime:
    return datetime.now(UTC)


def calculate_clock_difference_seconds(
    sent_at: datetime | None, received_at: datetime
) -> int | None:
    """Return how far a device's clock was behind, or None within `MAX_CLOCK_DIFFERENCE`."""
    if sent_at is None:
        return None
    difference = received_at - sent_at
    return round(difference.total_seconds()) if abs(difference) > MAX_CLOCK_DIFFERENCE else None
