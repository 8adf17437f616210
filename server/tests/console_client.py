"""A test client that uses the console as a browser does: by its pages and forms."""

from bs4 import BeautifulSoup
from flask.testing import FlaskClient
from werkzeug.datastructures import MultiDict

OPERATOR_EMAIL = "operator@example.org"
OPERATOR_PASSWORD = "correct horse battery"


def parse_page(response):
    return BeautifulSoup(response.text, "html.parser")


def get_text(response, selector="main"):
    """Return the visible text of the elements that match `selector`, with single spaces."""
    elements = parse_page(response).select(selector)
    return " ".join(" ".join(element.get_text(" ") for element in elements).split())


def _read_form_values(form):
    values = MultiDict()
    for element in form.select("input[name]:not([type=file])"):
        if element.get("type") not in ("checkbox", "radio") or element.has_attr("checked"):
            values.add(element["name"], element.get("value", ""))
    for element in form.select("select[name]"):
        option = element.select_one("[selected]") or element.option
        values.add(element["name"], option["value"])
    return values


class ConsoleClient(FlaskClient):
    def submit_form(self, page, button_label, values=None, action=None):
        """Press a button on the response `page`. Keys of `values` are labels or field names."""
        buttons = parse_page(page).select("form button")
        form = next(b for b in buttons if b.get_text().strip() == button_label).find_parent("form")
        names_by_label = {
            label.get_text(): form.find(id=label["for"])["name"]
            for label in form.select("label[for]")
        }
        data = _read_form_values(form)
        for key, value in (values or {}).items():
            data.setlist(
                names_by_label.get(key, key), value if isinstance(value, list) else [value]
            )
        action = action or form.get("action", page.request.full_path)
        return self.post(action, data=data, follow_redirects=True)

    def sign_in(self, email=OPERATOR_EMAIL, password=OPERATOR_PASSWORD):
        page = self.get("/console/sign-in")
        return self.submit_form(page, "Sign in", {"email": email, "password": password})

    def get_csrf_token(self):
        page = self.get("/console/account", follow_redirects=True)
        return parse_page(page).select_one("[name=csrf_token]")["value"]

    def is_signed_in(self):
        return self.get("/console/account").status_code == 200
