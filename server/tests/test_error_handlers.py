from tests.support.helpers import create_unreachable_database_url


def test_unknown_admin_path_renders_the_error_page(client):
    response = client.get("/admin/unknown")

    assert response.status_code == 404
    assert "Back to the catalog" in response.text
    assert "Content-Security-Policy" in response.headers


def test_unknown_api_path_returns_json(client):
    response = client.get("/catalog/unknown")

    assert (response.status_code, list(response.json)) == (404, ["message"])


def test_unsupported_method_lists_the_allowed_ones(client):
    response = client.get("/telemetry")

    assert response.status_code == 405
    assert "POST" in response.allow


def test_admin_page_reports_an_unreachable_database(make_app, admin_client):
    client = make_app(database_url=create_unreachable_database_url()).test_client()
    cookie = admin_client.get_cookie("session", path="/admin")
    client.set_cookie("session", cookie.value, path="/admin")

    response = client.get("/admin/")

    assert response.status_code == 503
    assert "The database is unreachable" in response.text
