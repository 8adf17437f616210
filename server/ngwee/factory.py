"""The application factory."""

import os
from pathlib import Path

from flask import Flask
from flask_smorest import Api
from werkzeug.middleware.proxy_fix import ProxyFix

from ngwee import health
from ngwee.audiences import ConsoleSessionInterface, add_response_headers
from ngwee.console import views as console_views
from ngwee.console.access import init_access_control
from ngwee.console.converters import RowIdConverter
from ngwee.console.templating import init_templating
from ngwee.crash_reports import api as crash_reports_api
from ngwee.crash_reports import views as crash_reports_views
from ngwee.errors import ApiErrorSchema, register_error_handlers
from ngwee.evidence import views as evidence_views
from ngwee.extensions import csrf, db, limiter, mail, migrate
from ngwee.feed import init_feed_cache
from ngwee.fx import api as fx_api
from ngwee.fx import cli as fx_cli
from ngwee.fx import views as fx_views
from ngwee.fx.live_updates import init_live_updates
from ngwee.jobs import views as jobs_views
from ngwee.jobs.celery_app import init_celery
from ngwee.operators import cli as operators_cli
from ngwee.operators import views as operators_views
from ngwee.rate_packs import api as rate_packs_api
from ngwee.rate_packs import cli as rate_packs_cli
from ngwee.rate_packs.console import draft_views, editor_views, pack_views, scheduled_views
from ngwee.settings import Settings, build_flask_config, load_settings
from ngwee.sockets import init_sockets

MIGRATIONS_DIRECTORY = Path(__file__).resolve().parent.parent / "migrations"


class FeedApi(Api):
    ERROR_SCHEMA = ApiErrorSchema


def create_app(settings: Settings | None = None) -> Flask:
    """Create the application. Without `settings`, read production settings from the environment."""
    settings = settings or load_settings(os.environ)
    app = Flask("ngwee", static_url_path="/console/static")
    app.config.update(build_flask_config(settings))
    app.session_interface = ConsoleSessionInterface()
    app.after_request(add_response_headers)

    _init_extensions(app)
    _register_api(app)
    _register_console(app)
    register_error_handlers(app)

    if proxy_count := settings.trusted_proxy_count:
        app.wsgi_app = ProxyFix(app.wsgi_app, x_for=proxy_count)  # type: ignore[method-assign]
    return app


def _init_extensions(app: Flask) -> None:
    db.init_app(app)
    migrate.init_app(app, db, directory=str(MIGRATIONS_DIRECTORY))
    mail.init_app(app)
    csrf.init_app(app)
    limiter.init_app(app)
    init_feed_cache(app)
    init_celery(app)
    init_sockets(app)
    init_live_updates(app)


def _register_api(app: Flask) -> None:
    api = app.extensions["feed_api"] = FeedApi(app)
    api.register_blueprint(health.blueprint)
    api.register_blueprint(rate_packs_api.blueprint)
    api.register_blueprint(fx_api.blueprint)
    api.register_blueprint(crash_reports_api.blueprint)


def _register_console(app: Flask) -> None:
    app.url_map.converters["row_id"] = RowIdConverter
    init_access_control(app)
    init_templating(app)
    app.register_blueprint(console_views.blueprint)
    app.register_blueprint(operators_views.blueprint)
    app.register_blueprint(editor_views.blueprint)
    app.register_blueprint(draft_views.blueprint)
    app.register_blueprint(scheduled_views.blueprint)
    app.register_blueprint(pack_views.blueprint)
    app.register_blueprint(evidence_views.blueprint)
    app.register_blueprint(crash_reports_views.blueprint)
    app.register_blueprint(fx_views.blueprint)
    app.register_blueprint(jobs_views.blueprint)
    app.cli.add_command(operators_cli.commands)
    app.cli.add_command(fx_cli.commands)
    app.cli.add_command(rate_packs_cli.commands)
