"""Pagination of console lists by the `page` query parameter."""

from typing import Any

from flask import abort, request
from flask_sqlalchemy.pagination import Pagination
from sqlalchemy import Select

from ngwee.extensions import db

PAGE_SIZE = 30
MAX_PAGE_NUMBER = 1_000_000


def paginate_rows(statement: Select[Any]) -> Pagination:
    page_number = request.args.get("page", default=1, type=int)
    if page_number > MAX_PAGE_NUMBER:
        abort(404)
    return db.paginate(statement, page=page_number, per_page=PAGE_SIZE)
