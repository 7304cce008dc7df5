"""Bundle files and the manifest file. Serving either needs neither PostgreSQL nor Redis."""

from datetime import UTC, datetime
from pathlib import Path

from studshelf_server.bundles.schemas import CatalogManifest
from studshelf_server.files import write_atomically
from studshelf_server.settings import get_settings

VERSION_LENGTH = 12


def get_bundle_directory() -> Path:
    return (get_settings().data_directory / "bundles").absolute()


def get_bundle_path(sha256: str) -> Path:
    return get_bundle_directory() / f"{sha256}.json.gz"


def get_manifest_path() -> Path:
    return get_bundle_directory() / "manifest.json"


def get_version(sha256: str) -> str:
    return sha256[:VERSION_LENGTH]


def read_manifest() -> CatalogManifest | None:
    try:
        return CatalogManifest.model_validate_json(get_manifest_path().read_bytes())
    except FileNotFoundError:
        return None


def switch_manifest(sha256: str) -> None:
    """Make the bundle current. Its file must be complete."""
    manifest = CatalogManifest(
        version=get_version(sha256),
        # The time of the switch, so that clients treat a rollback as the newer catalog.
        updated_at=datetime.now(UTC).replace(microsecond=0),
        url=f"{get_settings().bundle_base_url.rstrip('/')}/{get_bundle_path(sha256).name}",
        sha256=sha256,
    )
    write_atomically(get_manifest_path(), manifest.model_dump_json().encode())
