import re

import pytest

from tests.console_client import OPERATOR_EMAIL, OPERATOR_PASSWORD, get_text, parse_page

ANONYMOUS_ENDPOINTS = {
    "static",
    "accounts.sign_in",
    "accounts.request_password_reset",
    "accounts.reset_password",
}
API_PATHS = {"/health", "/rate-pack/latest", "/fx/latest", "/fx/history", "/crash-reports"}


def list_console_requests(app):
    """Return (endpoint, method, path) for every console route, with 1 for each path parameter."""
    return [
        (rule.endpoint, method, re.sub(r"<[^>]+>", "1", rule.rule))
        for rule in app.url_map.iter_rules()
        if rule.rule not in API_PATHS
        for method in rule.methods
    ]


def test_only_the_sign_in_pages_and_their_assets_open_without_a_session(app, client):
    token = client.get_csrf_token()
    open_endpoints = set()

    for endpoint, method, path in list_console_requests(app):
        response = client.open(path, method=method, data={"csrf_token": token})
        if not (response.location or "").startswith("/console/sign-in"):
            open_endpoints.add(endpoint)
        response.close()

    assert open_endpoints == ANONYMOUS_ENDPOINTS


@pytest.mark.parametrize("data", [{}, {"csrf_token": "forged"}])
def test_every_post_route_refuses_a_missing_or_wrong_csrf_token(app, console, data):
    paths = [path for _, method, path in list_console_requests(app) if method == "POST"]

    responses = [console.post(path, data=data) for path in paths]

    assert {(response.status_code, get_text(response, "h1")) for response in responses} == {
        (400, "This form has expired")
    }


def test_csrf_token_of_another_session_is_refused(console, client):
    response = console.post("/console/sign-out", data={"csrf_token": client.get_csrf_token()})

    assert response.status_code == 400
    assert console.is_signed_in()


@pytest.mark.parametrize(
    ("next_path", "expected_path"),
    [
        ("/console/audit", "/console/audit"),
        ("https://example.org/console/", "/console/"),
        ("//example.org/console/", "/console/"),
        ("/console/\\example.org", "/console/"),
    ],
)
def test_sign_in_redirects_only_inside_the_console(console, client, next_path, expected_path):
    response = client.post(
        "/console/sign-in",
        query_string={"next": next_path},
        data={
            "csrf_token": client.get_csrf_token(),
            "email": OPERATOR_EMAIL,
            "password": OPERATOR_PASSWORD,
        },
    )

    assert response.location == expected_path


def test_console_pages_have_security_headers_and_no_cors(console):
    headers = console.get("/console/").headers

    assert "default-src 'none'" in headers["Content-Security-Policy"]
    assert "unsafe" not in headers["Content-Security-Policy"]
    assert headers["X-Frame-Options"] == "DENY"
    assert headers["Cache-Control"] == "no-store"
    assert "Access-Control-Allow-Origin" not in headers


def test_every_asset_of_a_page_comes_from_the_server(client):
    page = parse_page(client.get("/console/sign-in"))
    paths = [element.get("href") or element["src"] for element in page.select("link, [src]")]

    for path in paths:
        assert path.startswith("/console/")
        with client.get(path) as response:
            assert response.status_code == 200


@pytest.mark.parametrize("path", ["/console/missing", "/console/audit?page=99999999999999999999"])
def test_unknown_page_gets_an_html_404(console, path):
    response = console.get(path)

    assert (response.status_code, get_text(response, "h1")) == (404, "Page not found")
