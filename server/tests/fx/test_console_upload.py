import io

import pytest
from kombu.exceptions import OperationalError

from ngwee.fx import imports
from tests.console_client import get_text
from tests.fx.rate_files import build_plain_csv

RATES_PATH = "/console/exchange-rates"
RATE_FILE = build_plain_csv("2027-01-07,USD,22.45", "2027-01-08,USD,22.5", "2027-01-08,EUR,<b>")


def upload_file(console, content=RATE_FILE, file_name="rates.csv"):
    values = {"file": (io.BytesIO(content), file_name)}
    return console.submit_form(console.get(RATES_PATH), "Check the file", values)


def get_latest_date(console):
    return console.get("/fx/latest").json.get("date")


def test_empty_store_says_what_to_do(console):
    assert "No exchange rates yet" in get_text(console.get(RATES_PATH))


def test_page_shows_the_age_of_each_rate(console, import_lines):
    import_lines("2027-01-11,USD,22.5", "2026-12-31,CNY,3.37")

    text = get_text(console.get(RATES_PATH))

    assert "US dollar K22.5000 · 11 Jan 2027 Today" in text
    assert "Chinese yuan K3.3700 · 31 Dec 2026 11 days old" in text
    assert "Euro No rate" in text


def test_preview_lists_added_changed_and_skipped_and_writes_nothing(console, import_lines):
    import_lines("2027-01-07,USD,22.4")

    text = get_text(upload_file(console))

    assert "To change USD 7 Jan 2027 K22.4000 K22.4500" in text
    assert "To add, newest first USD 8 Jan 2027 K22.5000" in text
    assert 'Row 4, EUR "<b>" is not a positive number.' in text
    assert get_latest_date(console) == "2027-01-07"


def test_preview_warns_of_a_large_move_into_the_newest_day(console):
    content = build_plain_csv("2027-01-07,GBP,28.5", "2027-01-08,GBP,25.5")

    assert "GBP at K25.5000 is 11% below the K28.5000 of 7 Jan 2027." in get_text(
        upload_file(console, content), ".notice"
    )


def test_confirmation_imports_and_is_listed_in_jobs_and_the_audit_log(console):
    result_page = console.submit_form(upload_file(console), "Import 2 rates")

    summary = "rates.csv: 2 added, 0 changed, 0 unchanged, 1 skipped."
    assert get_text(result_page, "h1") == "Rates imported"
    assert get_latest_date(console) == "2027-01-08"
    assert f"Done {summary}" in get_text(console.get("/console/jobs"))
    assert f"Imported {summary} operator@" in get_text(console.get("/console/audit"))


def test_second_confirmation_starts_no_second_job(console):
    preview = upload_file(console)
    console.submit_form(preview, "Import 2 rates")
    console.submit_form(preview, "Import 2 rates")

    assert get_text(console.get("/console/jobs")).count("Exchange-rate import") == 1


def test_discarded_upload_cannot_be_confirmed(console):
    preview = upload_file(console)
    console.submit_form(preview, "Discard")

    assert console.submit_form(preview, "Import 2 rates").status_code == 404
    assert get_latest_date(console) is None


def test_file_with_nothing_new_offers_no_import(console, import_file):
    import_file(RATE_FILE)

    assert get_text(upload_file(console), "main button") == "Discard"


@pytest.mark.parametrize(
    ("content", "file_name", "expected_error"),
    [(b"a,b\n", "a.csv", "The column headings were not found."), (b"", "", "Choose a file.")],
)
def test_refused_upload_shows_the_cause_beside_the_field(
    console, content, file_name, expected_error
):
    response = upload_file(console, content, file_name)

    assert response.status_code == 422
    assert get_text(response, ".field-error").startswith(expected_error)


def test_file_name_loses_its_path_and_markup(console):
    preview = upload_file(console, file_name="../<script>x</script>.csv")

    assert "scriptx_script.csv · uploaded" in get_text(preview)


def test_import_can_be_tried_again_after_the_queue_was_unreachable(console, monkeypatch):
    def refuse_message(*_arguments):
        raise OperationalError

    with monkeypatch.context() as patch:
        patch.setattr(imports.run_import, "delay", refuse_message)
        failed_page = console.submit_form(upload_file(console), "Import 2 rates")

    assert "No rate was changed The job queue (Redis) could not be reached" in get_text(failed_page)
    assert get_text(console.submit_form(failed_page, "Try again"), "h1") == "Rates imported"


def test_waiting_import_refreshes_without_scripts(console, monkeypatch):
    monkeypatch.setattr(imports.run_import, "delay", lambda *_arguments: None)

    page = console.submit_form(upload_file(console), "Import 2 rates")

    assert "Waiting to start" in get_text(page)
    assert '<noscript><meta http-equiv="refresh"' in page.text
