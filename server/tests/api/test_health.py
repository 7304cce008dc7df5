from tests.support.helpers import create_unreachable_database_url, get_manifest


def test_server_is_healthy_before_the_first_build(client):
    assert client.get("/health").json == {"status": "ok", "catalogVersion": None}


def test_health_names_the_current_version(run_build, client):
    run_build()

    assert client.get("/health").json["catalogVersion"] == get_manifest(client)["version"]


def test_health_is_503_while_the_database_is_down(make_app):
    app = make_app(database_url=create_unreachable_database_url())

    assert app.test_client().get("/health").status_code == 503
