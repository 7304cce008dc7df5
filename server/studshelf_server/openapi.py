"""The OpenAPI description of the public API, from which the app generates its types."""

import json
from pathlib import Path

import click
from flask.cli import AppGroup
from pydantic import BaseModel
from pydantic.json_schema import GenerateJsonSchema, JsonSchemaValue, models_json_schema
from pydantic_core.core_schema import WithDefaultSchema

from studshelf_server.api_schemas import ApiError, HealthStatus
from studshelf_server.bundles.schemas import CatalogBundle, CatalogManifest
from studshelf_server.telemetry.schemas import TelemetryMessage

REFERENCE_TEMPLATE = "#/components/schemas/{model}"
MODELS: list[type[BaseModel]] = [
    ApiError,
    CatalogBundle,
    CatalogManifest,
    HealthStatus,
    TelemetryMessage,
]

openapi_cli = AppGroup("openapi", help="Describe the public API.")


class SchemaGenerator(GenerateJsonSchema):
    def default_schema(self, schema: WithDefaultSchema) -> JsonSchemaValue:
        # openapi-typescript makes a property required when its schema has a default.
        return self.generate_inner(schema["schema"])

    def field_title_should_be_set(self, schema: object) -> bool:
        return False


def describe_body(description: str, model: type[BaseModel]) -> dict[str, object]:
    schema = {"$ref": REFERENCE_TEMPLATE.format(model=model.__name__)}
    return {"description": description, "content": {"application/json": {"schema": schema}}}


def describe_paths() -> dict[str, object]:
    get_manifest = {
        "operationId": "getCatalogManifest",
        "responses": {
            "200": describe_body("The current bundle.", CatalogManifest),
            "304": {"description": "The manifest matches If-None-Match."},
            "404": describe_body("No bundle is published.", ApiError),
        },
    }
    get_bundle = {
        "operationId": "getCatalogBundle",
        "parameters": [
            {"name": "sha256", "in": "path", "required": True, "schema": {"type": "string"}}
        ],
        "responses": {
            "200": {
                "description": "A CatalogBundle as gzip-compressed JSON.",
                "content": {"application/gzip": {}},
            },
            "206": {"description": "The bytes that Range selects."},
            "304": {"description": "The bundle matches If-None-Match."},
            "404": describe_body("The bundle does not exist.", ApiError),
        },
    }
    post_telemetry = {
        "operationId": "postTelemetry",
        "requestBody": {"required": True, **describe_body("At most 8 KB.", TelemetryMessage)},
        "responses": {
            "204": {"description": "The message is accepted."},
            "400": describe_body("The body does not match the schema.", ApiError),
            "413": describe_body("The body exceeds 8 KB.", ApiError),
        },
    }
    get_health = {
        "operationId": "getHealth",
        "responses": {
            "200": describe_body("The server reaches its database.", HealthStatus),
            "503": describe_body("The database is unreachable.", ApiError),
        },
    }
    return {
        "/catalog/manifest": {"get": get_manifest},
        "/catalog/bundles/{sha256}.json.gz": {"get": get_bundle},
        "/telemetry": {"post": post_telemetry},
        "/health": {"get": get_health},
    }


def render_openapi_document() -> str:
    _, definitions = models_json_schema(
        [(model, "validation") for model in MODELS],
        ref_template=REFERENCE_TEMPLATE,
        schema_generator=SchemaGenerator,
    )
    document = {
        "openapi": "3.1.0",
        "info": {"title": "Studshelf catalog service", "version": "1.0.0"},
        "paths": describe_paths(),
        "components": {"schemas": definitions["$defs"]},
    }
    return json.dumps(document, indent=2) + "\n"


@openapi_cli.command("export")
@click.argument("file", type=click.Path(dir_okay=False, path_type=Path))
def export_openapi_document(file: Path) -> None:
    """Write the OpenAPI document to FILE."""
    file.write_text(render_openapi_document(), encoding="utf-8")
