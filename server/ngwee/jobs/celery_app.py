"""The Celery application. Without REDIS_URL, tasks run eagerly in the calling process."""

from typing import Any

from celery import Celery, Task, shared_task
from celery.schedules import crontab
from flask import Flask, current_app, has_app_context

from ngwee.clock import ZAMBIA_TIME_ZONE
from ngwee.errors import DATABASE_OUTAGE_ERRORS
from ngwee.settings import CONNECT_TIMEOUT_SECONDS

SOFT_TIME_LIMIT_SECONDS = 240
TIME_LIMIT_SECONDS = 270
# Redis redelivers a dead worker's message after this long. It must exceed the time limit.
VISIBILITY_TIMEOUT_SECONDS = 300

BEAT_SCHEDULE = {
    task_name: {"task": f"ngwee.jobs.periodic.{task_name}", "schedule": schedule}
    for task_name, schedule in {
        "publish_scheduled_packs": crontab(minute=0),
        "check_stalled_jobs": crontab(minute=30),
        "check_staleness": crontab(hour=7, minute=0),
        "delete_expired_records": crontab(hour=2, minute=15),
    }.items()
}

# For idempotent tasks: acknowledged after the run, so a killed worker's task is delivered again.
job_task = shared_task(
    acks_late=True,
    reject_on_worker_lost=True,
    autoretry_for=DATABASE_OUTAGE_ERRORS,
    retry_backoff=5,
    max_retries=6,
)


def init_celery(app: Flask) -> None:
    class FlaskTask(Task):  # type: ignore[type-arg]
        def __call__(self, *args: Any, **kwargs: Any) -> Any:
            # An eager task belongs to its caller's application.
            with (current_app if has_app_context() else app).app_context():
                return self.run(*args, **kwargs)

    redis_url = app.config["REDIS_URL"]
    celery_app = Celery("ngwee", task_cls=FlaskTask, include=["ngwee.jobs.periodic"])
    celery_app.conf.update(
        broker_url=redis_url or "memory://",
        broker_connection_max_retries=None,
        broker_transport_options={
            "visibility_timeout": VISIBILITY_TIMEOUT_SECONDS,
            "socket_connect_timeout": CONNECT_TIMEOUT_SECONDS,
            # A web request that cannot reach Redis fails at once.
            "max_retries": 0,
        },
        task_always_eager=redis_url is None,
        task_ignore_result=True,
        task_soft_time_limit=SOFT_TIME_LIMIT_SECONDS,
        task_time_limit=TIME_LIMIT_SECONDS,
        worker_prefetch_multiplier=1,
        timezone=ZAMBIA_TIME_ZONE.key,
        beat_schedule=BEAT_SCHEDULE,
    )
    celery_app.set_default()
    app.extensions["celery"] = celery_app
