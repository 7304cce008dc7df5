"""Wire schemas that belong to no single feature."""

from typing import Literal

from studshelf_server.wire import WireModel


class ApiError(WireModel):
    message: str


class HealthStatus(WireModel):
    status: Literal["ok"]
    catalog_version: str | None
