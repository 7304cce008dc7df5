"""Entry point of `celery -A studshelf_server.worker worker` and `beat`."""

from studshelf_server import create_app
from studshelf_server.catalog.tasks import get_celery

app = get_celery(create_app())
