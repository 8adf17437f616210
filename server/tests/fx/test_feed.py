from datetime import date
from decimal import Decimal

import pytest

from ngwee.fx.payloads import subtract_months
from tests.fx.rate_files import build_daily_csv


def get_points(client, range_name, currency="USD"):
    return client.get(f"/fx/history?pair={currency}&range={range_name}").json["points"]


def test_latest_gives_units_per_kwacha_and_each_currency_its_own_date(client, import_lines):
    import_lines("2026-09-07,USD,20", "2026-09-08,USD,19.2291", "2026-09-04,CNY,2.5")

    assert client.get("/fx/latest").json == {
        "date": "2026-09-08",
        "fetchedAt": "2027-01-11T08:00:00Z",
        "rates": {"USD": 0.05200451399, "CNY": 0.4},
        "rateDates": {"USD": "2026-09-08", "CNY": "2026-09-04"},
        "previousRates": {"USD": 0.05},
    }


def test_latest_is_precise_enough_to_convert_to_the_ngwee(client, import_lines):
    import_lines("2026-09-08,USD,19.2291")

    rate = Decimal(str(client.get("/fx/latest").json["rates"]["USD"]))

    assert round(1000 / rate, 2) == Decimal("19229.10")


def test_empty_store_has_no_latest_and_an_empty_history(client):
    response = client.get("/fx/latest")

    assert (response.status_code, response.json["error"]["code"]) == (404, "not_found")
    assert client.get("/fx/history?pair=GBP&range=all").json == {"pair": "GBP", "points": []}


@pytest.mark.parametrize(
    ("range_name", "expected_first_day"),
    [("1M", "2020-05-30"), ("1Y", "2019-06-30"), ("5Y", "2015-06-30"), ("all", "2006-01-03")],
)
def test_range_ends_at_the_newest_stored_date(client, import_lines, range_name, expected_first_day):
    days = ["2006-01-03", "2015-06-29", "2015-06-30", "2019-06-29", "2019-06-30", "2020-05-29"]
    import_lines(*(f"{day},USD,18.25" for day in [*days, "2020-05-30", "2020-06-30"]))

    points = get_points(client, range_name)

    assert (points[0], points[-1]) == ([expected_first_day, 18.25], ["2020-06-30", 18.25])


def test_month_before_a_31st_is_the_end_of_the_shorter_month():
    assert subtract_months(date(2024, 3, 31), 1) == date(2024, 2, 29)


@pytest.mark.parametrize("encoding", ["gzip", "br"])
def test_full_history_is_thinned_and_under_6_kb(client, import_file, encoding):
    import_file(build_daily_csv(7600))

    response = client.get("/fx/history?pair=USD&range=all", headers={"Accept-Encoding": encoding})

    assert len(get_points(client, "all")) <= 600
    assert response.content_encoding == encoding
    assert len(response.data) < 6000


@pytest.mark.parametrize(
    ("query", "expected_field"),
    [("pair=JPY&range=1M", "pair"), ("pair=USD&range=2W", "range"), ("range=1M", "pair")],
)
def test_invalid_parameter_is_named(client, query, expected_field):
    response = client.get(f"/fx/history?{query}")

    assert (response.status_code, list(response.json["error"]["details"])) == (
        422,
        [expected_field],
    )


@pytest.mark.parametrize("path", ["/fx/latest", "/fx/history?pair=USD&range=all"])
def test_etag_holds_until_a_rate_changes(client, import_lines, path):
    import_lines("2026-09-08,USD,19.2291")
    headers = {"If-None-Match": client.get(path).headers["ETag"]}

    assert client.get(path, headers=headers).status_code == 304
    import_lines("2026-09-09,USD,19.3")
    assert client.get(path, headers=headers).status_code == 200
