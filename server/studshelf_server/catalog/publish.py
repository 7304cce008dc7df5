"""Decides which bundle the manifest points to."""

from studshelf_server.bundles.storage import get_bundle_path, read_manifest, switch_manifest
from studshelf_server.catalog.errors import CatalogError
from studshelf_server.catalog.history import find_last_successful_build
from studshelf_server.catalog.lock import acquire_publication_lock
from studshelf_server.catalog.models import BuildStatus


def publish_bundle(sha256: str) -> BuildStatus:
    """Switch to a newly built bundle unless its data is unchanged. The caller holds the lock."""
    manifest = read_manifest()
    previous_build = find_last_successful_build()
    # Comparing with the previous build keeps a rollback in force until the data changes.
    is_repeated = previous_build is not None and previous_build.sha256 == sha256
    if manifest is not None and (is_repeated or manifest.sha256 == sha256):
        return BuildStatus.UNCHANGED
    switch_manifest(sha256)
    return BuildStatus.PUBLISHED


def restore_bundle(sha256: str) -> None:
    """Switch to a retained bundle."""
    with acquire_publication_lock():
        if not get_bundle_path(sha256).is_file():
            raise CatalogError("That bundle's file no longer exists.")
        switch_manifest(sha256)
