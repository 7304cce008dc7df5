import hashlib

import pytest

from tests.support.helpers import create_unreachable_database_url, get_manifest


@pytest.fixture
def manifest(run_build, client):
    run_build()
    return get_manifest(client)


def test_manifest_is_404_before_the_first_build(client):
    response = client.get("/catalog/manifest")

    assert response.status_code == 404
    assert response.json == {"message": "No catalog bundle is published."}


def test_manifest_has_the_wire_format(manifest):
    assert list(manifest) == ["version", "updatedAt", "url", "sha256"]
    assert manifest["url"] == f"/catalog/bundles/{manifest['sha256']}.json.gz"


def test_manifest_can_point_to_a_cdn(settings, run_build, client):
    settings.bundle_base_url = "https://cdn.example/catalog/"

    run_build()

    manifest = get_manifest(client)
    assert manifest["url"] == f"https://cdn.example/catalog/{manifest['sha256']}.json.gz"


def test_manifest_is_cacheable_by_a_cdn_only(client, manifest):
    headers = client.get("/catalog/manifest").headers

    assert headers["Cache-Control"] == "public, max-age=0, s-maxage=300"
    assert "Vary" not in headers
    assert "Set-Cookie" not in headers


def test_manifest_supports_revalidation(client, manifest):
    etag = client.get("/catalog/manifest").headers["ETag"]

    assert client.get("/catalog/manifest", headers={"If-None-Match": etag}).status_code == 304


def test_manifest_allows_any_origin(client, manifest):
    assert client.get("/catalog/manifest").headers["Access-Control-Allow-Origin"] == "*"


def test_catalog_is_served_while_the_database_is_down(make_app, manifest):
    app = make_app(database_url=create_unreachable_database_url())

    assert get_manifest(app.test_client()) == manifest
    assert app.test_client().head(manifest["url"]).status_code == 200


def test_bundle_is_sent_as_stored_without_content_encoding(client, manifest):
    response = client.get(manifest["url"], headers={"Accept-Encoding": "gzip"})

    assert "Content-Encoding" not in response.headers
    assert response.mimetype == "application/gzip"
    assert hashlib.sha256(response.data).hexdigest() == manifest["sha256"]


def test_bundle_is_immutable(client, manifest):
    cache_control = client.head(manifest["url"]).cache_control

    assert (cache_control.public, cache_control.immutable) == (True, True)
    assert cache_control.max_age == 365 * 24 * 3600


def test_bundle_etag_is_its_digest(client, manifest):
    headers = {"If-None-Match": f'"{manifest["sha256"]}"'}

    assert client.get(manifest["url"], headers=headers).status_code == 304


def test_bundle_download_can_resume(client, manifest):
    response = client.get(manifest["url"], headers={"Range": "bytes=10-"})

    assert response.status_code == 206
    assert response.data == client.get(manifest["url"]).data[10:]


def test_browser_can_read_the_content_range(client, manifest):
    headers = client.head(manifest["url"]).headers

    assert "Content-Range" in headers["Access-Control-Expose-Headers"]


@pytest.mark.parametrize("name", ["0" * 64, "..%2Fdownloads%2Fsets", "%00"])
def test_unknown_bundle_is_404(client, manifest, name):
    assert client.get(f"/catalog/bundles/{name}.json.gz").status_code == 404
