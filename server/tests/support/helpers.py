"""Actions and queries that many tests share."""

import gzip
import json
import re
import socket
from pathlib import Path

SERVER_DIRECTORY = Path(__file__).parents[2]
SAMPLE_DIRECTORY = SERVER_DIRECTORY.parent / "dev" / "catalog-sample"
OPERATOR_EMAIL = "operator@example.com"
OPERATOR_PASSWORD = "correct horse battery"


def get_manifest(client):
    return client.get("/catalog/manifest").json


def download_bundle(client):
    with client.get(get_manifest(client)["url"]) as response:
        return json.loads(gzip.decompress(response.data))


def download_set(client, set_num):
    return next(record for record in download_bundle(client)["sets"] if record["setNum"] == set_num)


def get_csrf_token(client):
    page = client.get("/admin/login", follow_redirects=True).text
    return re.search(r'name="csrf_token" value="([^"]+)"', page)[1]


def submit_form(client, path, **fields):
    data = {"csrf_token": get_csrf_token(client), **fields}
    return client.post(path, data=data, follow_redirects=True)


def log_in(client, email=OPERATOR_EMAIL, password=OPERATOR_PASSWORD):
    return submit_form(client, "/admin/login", email=email, password=password)


def is_logged_in(client):
    return client.get("/admin/").status_code == 200


def find_unused_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


def create_unreachable_database_url():
    return f"postgresql+psycopg://127.0.0.1:{find_unused_port()}/absent"


def create_unreachable_redis_url():
    return f"redis://127.0.0.1:{find_unused_port()}"
