from ngwee.fx import import_plan, store
from tests.fx.rate_files import build_daily_csv, build_plain_csv


def test_command_reports_counts_and_skipped_rows(import_lines):
    import_lines("2026-09-07,USD,19.2", "2026-09-08,USD,19.3")

    result = import_lines(
        "2026-09-07,USD,19.2", "2026-09-08,USD,19.25", "2026-09-08,EUR,22", "2026-09-08,GBP,n/a"
    )

    assert result.output.splitlines() == [
        'Skipped row 5, GBP: "n/a" is not a positive number.',
        "Imported: 1 added, 1 changed, 1 unchanged, 1 skipped.",
    ]


def test_second_import_of_a_file_changes_nothing(client, clock, import_lines):
    import_lines("2012-12-28,USD,5136.6")
    first_reply = client.get("/fx/latest").json
    clock.shift(3600)

    result = import_lines("2012-12-28,USD,5136.6")

    assert "0 added, 0 changed, 1 unchanged" in result.output
    assert client.get("/fx/latest").json == first_reply


def test_dry_run_writes_nothing(client, import_file):
    result = import_file(build_plain_csv("2026-09-08,USD,19.2"), "--dry-run")

    assert "Dry run: 1 added" in result.output
    assert client.get("/fx/latest").status_code == 404


def test_refused_file_exits_with_its_cause(import_file):
    result = import_file(b"")

    assert (result.exit_code, result.output) == (1, "Error: The file is empty.\n")


def test_failure_after_the_first_batch_writes_nothing(client, import_file, monkeypatch):
    save_rates = store.save_rates

    def save_full_batches_only(rates, *, is_manual):
        if len(rates) < import_plan.WRITE_BATCH_SIZE:
            raise RuntimeError
        save_rates(rates, is_manual=is_manual)

    monkeypatch.setattr(store, "save_rates", save_full_batches_only)

    result = import_file(build_daily_csv(import_plan.WRITE_BATCH_SIZE + 1))

    assert isinstance(result.exception, RuntimeError)
    assert client.get("/fx/latest").status_code == 404
