"""The current time, and conversions between instants, epoch milliseconds and business dates."""

from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

EPOCH = datetime(1970, 1, 1, tzinfo=UTC)
MILLISECOND = timedelta(milliseconds=1)


def get_utc_now() -> datetime:
    return datetime.now(UTC)


def get_business_date(instant: datetime, time_zone: str) -> date:
    return instant.astimezone(ZoneInfo(time_zone)).date()


def get_day_start(business_date: date, time_zone: str) -> datetime:
    return datetime.combine(business_date, time.min, ZoneInfo(time_zone))


def get_day_end(business_date: date, time_zone: str) -> datetime:
    """Return the first instant of the next day."""
    return get_day_start(business_date + timedelta(days=1), time_zone)


def convert_to_epoch_ms(instant: datetime) -> int:
    return (instant - EPOCH) // MILLISECOND


def convert_from_epoch_ms(epoch_ms: int) -> datetime:
    return EPOCH + epoch_ms * MILLISECOND
