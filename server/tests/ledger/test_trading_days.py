from datetime import UTC, date, datetime

from stallbook.ledger.trading_days import get_trading_date, get_trading_day_start


def test_trading_date_is_in_china_time():
    instant = datetime(2027, 1, 7, 19, 30, tzinfo=UTC)

    assert get_trading_date(instant, day_start_hour=0) == date(2027, 1, 8)


def test_instant_before_start_hour_belongs_to_previous_date():
    instant = datetime.fromisoformat("2027-01-08T03:59:59+08:00")

    assert get_trading_date(instant, day_start_hour=4) == date(2027, 1, 7)


def test_instant_at_start_hour_belongs_to_same_date():
    instant = datetime.fromisoformat("2027-01-08T04:00:00+08:00")

    assert get_trading_date(instant, day_start_hour=4) == date(2027, 1, 8)


def test_trading_day_starts_at_start_hour():
    start = get_trading_day_start(date(2027, 1, 8), day_start_hour=4)

    assert start == datetime(2027, 1, 7, 20, tzinfo=UTC)
