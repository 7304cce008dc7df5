"""Wire schemas of telemetry. No field accepts free text or a device identifier."""

from typing import Annotated, Literal

from pydantic import Field, RootModel, StringConstraints
from pydantic.json_schema import SkipJsonSchema

from studshelf_server.wire import WireModel

Identifier = Annotated[str, StringConstraints(pattern=r"^[A-Za-z][A-Za-z0-9]{0,39}$")]
AppVersion = Annotated[str, StringConstraints(pattern=r"^[0-9]{1,4}\.[0-9]{1,4}\.[0-9]{1,6}$")]


class ScreenName(RootModel[Identifier]):
    """The name of a navigation route."""


class UsageEvent(WireModel):
    type: Literal["event"]
    name: Literal[
        "app_opened",
        "screen_viewed",
        "set_added",
        "minifig_added",
        "backup_created",
        "backup_restored",
        "import_completed",
        "export_created",
        "catalog_updated",
        "report_created",
    ]
    screen: ScreenName | SkipJsonSchema[None] = None
    app_version: AppVersion


class ErrorReport(WireModel):
    type: Literal["error"]
    error_class: Identifier
    screen: ScreenName | None
    app_version: AppVersion


class TelemetryMessage(RootModel[UsageEvent | ErrorReport]):
    root: UsageEvent | ErrorReport = Field(discriminator="type")
