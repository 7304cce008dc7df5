"""The Celery application, its build task and the weekly schedule."""

from typing import cast

from celery import Celery
from celery.schedules import crontab
from flask import Flask, current_app
from kombu.exceptions import OperationalError

from studshelf_server.catalog.build import BuildOptions, build_catalog
from studshelf_server.catalog.errors import BuildInProgressError, QueueUnavailableError
from studshelf_server.settings import Settings

BUILD_TASK_NAME = "catalog.build"
BUILD_TIMEOUT_SECONDS = 30 * 60
LOCK_RETRY_SECONDS = 30
BROKER_TIMEOUT_SECONDS = 3


def init_celery(app: Flask, settings: Settings) -> None:
    celery = Celery(app.name, broker=settings.redis_url)
    celery.conf.update(
        task_default_queue=settings.celery_queue,
        task_ignore_result=True,
        # The prefix lets several deployments share one Redis database.
        broker_transport_options={
            "global_keyprefix": f"{settings.celery_queue}:",
            "socket_connect_timeout": BROKER_TIMEOUT_SECONDS,
        },
        worker_concurrency=1,
        # A new process for each build returns the build's memory to the system.
        worker_max_tasks_per_child=1,
        beat_schedule={
            "weekly-catalog-build": {
                "task": BUILD_TASK_NAME,
                "schedule": crontab(day_of_week="wednesday", hour="4", minute="0"),
                "args": ("weekly schedule", False),
            }
        },
    )

    # A running build may have read the data before the change that prompted this one.
    @celery.task(
        name=BUILD_TASK_NAME,
        shared=False,
        autoretry_for=(BuildInProgressError,),
        default_retry_delay=LOCK_RETRY_SECONDS,
        max_retries=BUILD_TIMEOUT_SECONDS // LOCK_RETRY_SECONDS,
        soft_time_limit=BUILD_TIMEOUT_SECONDS,
        time_limit=BUILD_TIMEOUT_SECONDS + 60,
    )
    def run_build_task(started_by: str, allow_set_count_drop: bool) -> None:
        with app.app_context():
            build_catalog(BuildOptions(started_by, allow_set_count_drop))

    app.extensions["celery"] = celery


def get_celery(app: Flask) -> Celery:
    return cast(Celery, app.extensions["celery"])


def enqueue_build(started_by: str, allow_set_count_drop: bool = False) -> None:
    celery = get_celery(current_app)
    try:
        with celery.connection_for_write() as connection:
            connection.ensure_connection(max_retries=0)
            celery.send_task(
                BUILD_TASK_NAME, (started_by, allow_set_count_drop), connection=connection
            )
    except OperationalError as error:
        raise QueueUnavailableError from error
