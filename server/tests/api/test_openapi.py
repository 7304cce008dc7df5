import json

from studshelf_server.bundles.schemas import CatalogSet
from studshelf_server.openapi import render_openapi_document
from tests.support.helpers import SERVER_DIRECTORY


def test_committed_document_is_current(run_cli, tmp_path):
    run_cli("openapi", "export", tmp_path / "openapi.json")

    expected_text = (SERVER_DIRECTORY / "openapi.json").read_text()
    assert (tmp_path / "openapi.json").read_text() == expected_text


def test_documented_operations_match_the_routes(app):
    paths = json.loads(render_openapi_document())["paths"]

    routes = {
        (rule.rule.replace("<", "{").replace(">", "}"), method.lower())
        for rule in app.url_map.iter_rules()
        if not rule.endpoint.startswith("admin.")
        for method in rule.methods - {"HEAD", "OPTIONS"}
    }

    assert routes == {(path, method) for path, methods in paths.items() for method in methods}


def test_set_record_without_optional_fields_round_trips():
    text = (
        '{"setNum":"10281-1","name":"Bonsai Tree","year":2021,"themeId":721,"numParts":878,'
        '"imageUrl":null,"barcodes":["5702016914719"],"retailPrices":{"USD":49.99},'
        '"retireDate":null,"minifigs":[],"resaleEstimateUsd":70,'
        '"updatedAt":"2024-05-01T00:00:00Z"}'
    )

    assert CatalogSet.model_validate_json(text).model_dump(mode="json") == json.loads(text)
