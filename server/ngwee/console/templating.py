"""Jinja globals and filters of the console."""

from dataclasses import dataclass

from flask import Flask
from heroicons.jinja import heroicon_outline

from ngwee import formatting
from ngwee.console.access import get_current_operator
from ngwee.rate_packs import figures


@dataclass(frozen=True)
class NavigationItem:
    """A link in the sidebar. On a phone, an item with no `tab_label` is on the More page."""

    section: str
    endpoint: str
    icon_name: str
    label: str
    tab_label: str | None = None


NAVIGATION_ITEMS = (
    NavigationItem("overview", "console.show_dashboard", "home", "Overview", "Overview"),
    NavigationItem("rates", "tables.list_tables", "table-cells", "Rates and fees", "Rates"),
    NavigationItem(
        "fx", "fx_console.show_rates", "arrows-right-left", "Exchange rates", "Exchange"
    ),
    NavigationItem("packs", "packs.list_packs", "archive-box", "Published packs", "Packs"),
    NavigationItem("jobs", "jobs_console.list_jobs", "cog-6-tooth", "Jobs"),
    NavigationItem("crashes", "crashes.list_causes", "bug-ant", "Crash reports"),
    NavigationItem("audit", "console.list_audit_events", "clipboard-document-list", "Audit log"),
    NavigationItem("account", "accounts.change_password", "user-circle", "Your account"),
)


def render_icon(name: str, size: int = 20) -> str:
    """Render the Heroicons outline icon `name` as decorative inline SVG."""
    return heroicon_outline(name, size=size, aria_hidden="true", **{"class": "icon"})


def init_templating(app: Flask) -> None:
    app.jinja_env.trim_blocks = True
    app.jinja_env.lstrip_blocks = True
    app.jinja_env.globals.update(
        icon=render_icon,
        figures=figures,
        get_current_operator=get_current_operator,
        navigation_items=NAVIGATION_ITEMS,
    )
    app.jinja_env.filters.update(
        date=formatting.format_date,
        datetime=formatting.format_datetime,
        megabytes=formatting.format_megabytes,
        counted=formatting.format_count,
    )
