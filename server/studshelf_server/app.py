"""The application factory."""

from flask import Flask

from studshelf_server.openapi import openapi_cli


def create_app() -> Flask:
    app = Flask("studshelf_server")
    app.cli.add_command(openapi_cli)
    return app
