import io

import pytest
from PIL import Image

from tests.console_client import get_text, parse_page
from tests.crash_reports import build_crash_report, build_frame
from tests.packs import build_pack, publish_test_pack
from tests.rate_packs.console_steps import edit_table, schedule_draft, upload_pack

MARKUP = "\"'></title><blink onfocus=x>{{7*7}}"
# Browsers percent-encode a double quote in a file name; the test client does not.
FILE_NAME_MARKUP = MARKUP.replace('"', "%22")


def crawl_pages(client):
    """Follow every link from the dashboard, and return the HTML responses by path."""
    pages, pending_paths = {}, ["/console/"]
    while pending_paths:
        path = pending_paths.pop()
        if path not in pages:
            pages[path] = response = client.get(path, follow_redirects=True)
            links = parse_page(response).select("a[href^='/']") if is_html(response) else []
            pending_paths += [link["href"].partition("#")[0] for link in links]
    return {path: response for path, response in pages.items() if is_html(response)}


def is_html(response):
    return response.mimetype == "text/html"


def build_markup_pack(suffix, **header):
    markup = MARKUP + suffix
    pack = build_pack(
        {
            ("tables", "fuel-prices", "title"): markup,
            ("tables", "fuel-prices", "rows", 0, "label"): markup,
            ("tables", "transfer-fees", "rows", 0, "label"): markup,
            ("sources", 0, "authority"): markup,
            ("guides", 0, "bodyMarkdown"): markup,
            (MARKUP,): markup,
        },
        **header,
    )
    pack["tables"][MARKUP] = pack["tables"]["electricity"] | {"id": MARKUP, "title": markup}
    pack["indicators"].append(pack["indicators"][0] | {"indicator": MARKUP})
    return pack


@pytest.fixture
def markup_everywhere(app, console):
    """Puts MARKUP in packs, drafts, file names, a caption and a crash report."""
    publish_test_pack(app, build_markup_pack("1"))
    publish_test_pack(app, build_markup_pack("2", version="2027.01.02.01"))
    edit_table(console, "fuel-prices", {"Diesel": "36"})
    schedule_draft(console, "2027-02-01")
    upload_pack(console, build_markup_pack("3"), f"{FILE_NAME_MARKUP}.json")
    photo = io.BytesIO()
    Image.new("RGB", (8, 8)).save(photo, "PNG")
    values = {"photo": (io.BytesIO(photo.getvalue()), f"{FILE_NAME_MARKUP}.png"), "caption": MARKUP}
    console.submit_form(console.get("/console/evidence/tables/vat"), "Attach photo", values)
    frames = [build_frame(functionName=MARKUP, fileName=MARKUP)]
    report = build_crash_report(errorType=MARKUP, screen=MARKUP, appVersion=MARKUP, frames=frames)
    console.post("/crash-reports", json=report)


def test_every_link_of_an_empty_console_opens(console):
    assert {page.status_code for page in crawl_pages(console).values()} == {200}


def test_text_from_packs_files_and_reports_stays_text(console, markup_everywhere):
    pages = crawl_pages(console)
    pages["search"] = console.get("/console/rates", query_string={"q": MARKUP})

    for path, page in pages.items():
        assert page.status_code == 200, path
        assert parse_page(page).select("blink, [onfocus]") == [], path
    for path in ("", "crashes", "draft", "audit", "scheduled/1", "evidence/1", "rates"):
        assert MARKUP in get_text(pages[f"/console/{path}"]), path


def test_no_page_relies_on_inline_code_that_the_security_policy_blocks(console, markup_everywhere):
    for path, page in crawl_pages(console).items():
        assert parse_page(page).select("style, [style], script:not([src])") == [], path


def test_dashboard_of_an_empty_server_says_how_to_start(console):
    assert "No pack is published" in get_text(console.get("/console/"))


@pytest.mark.parametrize(
    "expected_text",
    ["Expired Electricity tariff Expired on 31 Oct 2026", "Unconfirmed Bond maturities"],
)
def test_dashboard_lists_expired_and_unconfirmed_tables(app, console, expected_text):
    publish_test_pack(app, build_pack())

    assert expected_text in get_text(console.get("/console/"))


@pytest.mark.parametrize(("interval_days", "is_due"), [(10, False), (9, True)])
def test_table_is_due_the_day_after_its_review_interval(app, console, interval_days, is_due):
    publish_test_pack(app, build_pack({("tables", "vat", "reviewIntervalDays"): interval_days}))

    assert ("Due for review VAT rate" in get_text(console.get("/console/"))) == is_due


@pytest.mark.parametrize(
    ("period", "is_due"), [("2026-11", True), ("2026-12", False), ("2026-09-30", False)]
)
def test_monthly_indicator_is_due_when_last_month_is_missing(app, console, period, is_due):
    pack = build_pack()
    point = pack["indicators"][0] | {"indicator": "inflation", "period": period}
    publish_test_pack(app, pack | {"indicators": [point]})

    assert ("Annual inflation No figure since" in get_text(console.get("/console/"))) == is_due


@pytest.mark.parametrize(
    "path", ["packs/a%00", "evidence/99999999999", "rates/tables/missing", "packs/missing/download"]
)
def test_unknown_record_is_a_404(console, path):
    assert console.get(f"/console/{path}").status_code == 404
