"""Steps that an operator takes in the console. Each returns the page that follows."""

import io
import json

from tests.packs import get_value


def edit_table(client, table_id, values, query=""):
    page = client.get(f"/console/rates/tables/{table_id}{query}")
    return client.submit_form(page, "Save and review", values)


def publish_draft(client, values=None):
    return client.submit_form(client.get("/console/draft"), "Publish now", values)


def schedule_draft(client, day):
    values = {"timing": "later", "Publish on": day}
    return client.submit_form(client.get("/console/draft"), "Schedule", values)


def publish_diesel_price(client, price):
    edit_table(client, "fuel-prices", {"Diesel": price})
    return publish_draft(client)


def upload_pack(client, pack, file_name="pack.json"):
    values = {"Pack file": (io.BytesIO(json.dumps(pack).encode()), file_name)}
    return client.submit_form(client.get("/console/draft/upload"), "Check and review", values)


def get_feed_value(client, *path):
    return get_value(client.get("/rate-pack/latest").json, path)
