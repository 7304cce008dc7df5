import os
import subprocess
import sys
import time

import pytest

from studshelf_server.catalog.tasks import get_celery
from tests.support.helpers import (
    SERVER_DIRECTORY,
    create_unreachable_redis_url,
    download_set,
)

WORKER_TIMEOUT_SECONDS = 120


@pytest.fixture
def worker(settings, redis):
    values = settings.model_dump(exclude_none=True)
    command = [sys.executable, "-m", "celery", "-A", "studshelf_server.worker", "worker"]
    process = subprocess.Popen(
        [*command, "--without-mingle", "--without-gossip"],
        cwd=SERVER_DIRECTORY,
        env=os.environ | {name.upper(): str(value) for name, value in values.items()},
    )
    yield process
    process.terminate()
    process.wait()


def wait_until_published(client, worker):
    deadline = time.monotonic() + WORKER_TIMEOUT_SECONDS
    while client.get("/catalog/manifest").status_code != 200:
        assert worker.poll() is None, "The worker exited."
        assert time.monotonic() < deadline, "The worker published no bundle."
        time.sleep(0.1)


def test_worker_builds_an_enqueued_catalog(worker, run_cli, client):
    run_cli("catalog", "enqueue")

    wait_until_published(client, worker)

    assert download_set(client, "10281-1")["name"] == "Bonsai Tree"


def test_enqueue_fails_while_redis_is_down(make_app):
    app = make_app(redis_url=create_unreachable_redis_url())

    result = app.test_cli_runner().invoke(args=["catalog", "enqueue"])

    assert result.exit_code == 1
    assert "REDIS_URL" in result.stderr


def test_schedule_runs_once_a_week(app):
    [entry] = get_celery(app).conf.beat_schedule.values()

    schedule = entry["schedule"]
    assert (schedule.day_of_week, schedule.hour, schedule.minute) == ({3}, {4}, {0})


def test_scheduled_task_publishes_a_bundle(app, client):
    celery = get_celery(app)
    [entry] = celery.conf.beat_schedule.values()

    celery.tasks[entry["task"]](*entry["args"])

    assert client.get("/catalog/manifest").status_code == 200
