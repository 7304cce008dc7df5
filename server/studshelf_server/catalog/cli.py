"""The `flask catalog` commands."""

import shutil
from pathlib import Path

import click
from flask.cli import AppGroup

from studshelf_server.bundles.models import Bundle
from studshelf_server.bundles.storage import get_bundle_path, get_version, read_manifest
from studshelf_server.catalog.build import BuildOptions, build_catalog
from studshelf_server.catalog.errors import CatalogError
from studshelf_server.catalog.tasks import enqueue_build
from studshelf_server.database import db
from studshelf_server.sources.fetch import OperatorFileKind

STARTED_BY = "command line"
INPUT_FILE = click.Path(exists=True, dir_okay=False, path_type=Path)

catalog_cli = AppGroup("catalog", help="Build and export the catalog.")


@catalog_cli.command("build")
@click.option("--set-details", type=INPUT_FILE, help="Use this set_details.csv.")
@click.option("--minifig-codes", type=INPUT_FILE, help="Use this minifig_codes.csv.")
@click.option("--allow-set-count-drop", is_flag=True, help="Accept a drop of more than 2%.")
def run_build(
    set_details: Path | None, minifig_codes: Path | None, allow_set_count_drop: bool
) -> None:
    """Import the sources and publish a bundle if the data changed."""
    paths = {
        OperatorFileKind.SET_DETAILS: set_details,
        OperatorFileKind.MINIFIG_CODES: minifig_codes,
    }
    try:
        build = build_catalog(BuildOptions(STARTED_BY, allow_set_count_drop, paths))
    except CatalogError as error:
        raise click.ClickException(str(error)) from error
    bundle = db.session.get_one(Bundle, build.sha256)
    click.echo(
        f"Catalog {get_version(bundle.sha256)} {build.status}: "
        f"{bundle.set_count:,} sets, {bundle.minifig_count:,} minifigures."
    )


@catalog_cli.command("enqueue")
def send_build_task() -> None:
    """Send a build to the Celery worker, and return without waiting for it."""
    try:
        enqueue_build(STARTED_BY)
    except CatalogError as error:
        raise click.ClickException(str(error)) from error
    click.echo("Queued a catalog build.")


@catalog_cli.command("export")
@click.argument("output_directory", type=click.Path(file_okay=False, path_type=Path))
def export_catalog(output_directory: Path) -> None:
    """Write the current manifest.json and catalog.json.gz to OUTPUT_DIRECTORY."""
    manifest = read_manifest()
    if manifest is None:
        raise click.ClickException("No catalog bundle is published. Run `catalog build` first.")
    output_directory.mkdir(parents=True, exist_ok=True)
    shutil.copyfile(get_bundle_path(manifest.sha256), output_directory / "catalog.json.gz")
    (output_directory / "manifest.json").write_text(manifest.model_dump_json() + "\n")
    click.echo(f"Exported catalog {manifest.version} to {output_directory}.")
