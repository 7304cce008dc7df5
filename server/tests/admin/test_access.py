import pytest

from tests.support.helpers import get_csrf_token

PUBLIC_RULES = {"/admin/login", "/admin/static/<path:filename>"}
ROUTE_VALUES = {"sha256": "0", "set_num": "10281-1", "kind": "set_details", "import_id": 1}


def list_admin_requests(app):
    requests = [
        (method, rule.build(ROUTE_VALUES, append_unknown=False)[1])
        for rule in app.url_map.iter_rules()
        if rule.rule.startswith("/admin") and rule.rule not in PUBLIC_RULES
        for method in rule.methods - {"HEAD", "OPTIONS"}
    ]
    assert {("GET", "/admin/"), ("POST", "/admin/builds")} < set(requests)
    return requests


def test_every_admin_route_refuses_an_anonymous_request(app, client):
    data = {"csrf_token": get_csrf_token(client)}

    for method, path in list_admin_requests(app):
        response = client.open(path, method=method, data=data)

        assert (response.status_code, response.location) == (302, "/admin/login"), path


def test_every_admin_form_requires_a_csrf_token(app, admin_client):
    paths = [path for method, path in list_admin_requests(app) if method == "POST"]

    for path in [*paths, "/admin/login"]:
        response = admin_client.post(path)

        assert response.status_code == 400, path
        assert "The form has expired" in response.text, path


def test_session_cookie_is_restricted(client):
    client.get("/admin/login")

    cookie = client.get_cookie("session", path="/admin")
    assert (cookie.secure, cookie.http_only, cookie.same_site) == (True, True, "Lax")


def test_pages_are_not_cached_and_run_no_scripts(admin_client):
    headers = admin_client.get("/admin/").headers

    assert headers["Cache-Control"] == "no-store"
    assert "default-src 'none'" in headers["Content-Security-Policy"]


@pytest.mark.parametrize("path", ["/admin/sets?q=a%00", "/admin/sets/a%00"])
def test_nul_character_is_refused(admin_client, path):
    assert admin_client.get(path).status_code == 400
