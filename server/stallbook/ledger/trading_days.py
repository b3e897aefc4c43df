"""Trading days: days in UTC+08:00 that start at the business's `day_start_hour`."""

from datetime import UTC, date, datetime, time, timedelta, timezone

CHINA_TIME_ZONE = timezone(timedelta(hours=8))

# An instant near year 1 overflows `datetime` when it is converted to another time zone.
MIN_STORED_INSTANT = datetime(1970, 1, 1, tzinfo=UTC)


def get_trading_date(instant: datetime, day_start_hour: int) -> date:
    return (instant.astimezone(CHINA_TIME_ZONE) - timedelta(hours=day_start_hour)).date()


def get_trading_day_start(trading_date: date, day_start_hour: int) -> datetime:
    return datetime.combine(trading_date, time(day_start_hour), CHINA_TIME_ZONE)


def clamp_client_time(client_time: datetime | None, server_time: datetime) -> datetime:
    """Limit `client_time` to the range from `MIN_STORED_INSTANT` to `server_time`."""
    if client_time is None:
        return server_time
    return min(max(client_time, MIN_STORED_INSTANT), server_time).astimezone(UTC)
