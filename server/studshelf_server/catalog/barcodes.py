"""Moves the codes of collectible series from sets to minifigures."""

from collections import defaultdict
from collections.abc import Mapping

from studshelf_server.bundles.schemas import CatalogBundle, CatalogSet, CatalogTheme
from studshelf_server.sources.values import create_set_key

COLLECTIBLE_MINIFIGURES_THEME_ID = 535


def assign_minifig_barcodes(bundle: CatalogBundle, set_keys_by_code: Mapping[str, str]) -> None:
    codes_by_fig_num: dict[str, set[str]] = defaultdict(set)

    # One EAN covers a whole series, and the source attaches it to an arbitrary variant.
    for variants in list_series(bundle):
        series_codes = {code for variant in variants for code in variant.barcodes}
        for variant in variants:
            variant.barcodes = []
            for minifig in variant.minifigs:
                codes_by_fig_num[minifig.fig_num] |= series_codes

    sets_by_key = {create_set_key(record.set_num): record for record in bundle.sets}
    for code, set_key in set_keys_by_code.items():
        if (record := sets_by_key.get(set_key)) is None:
            continue
        if len(record.minifigs) == 1:
            codes_by_fig_num[record.minifigs[0].fig_num].add(code)
        else:
            record.barcodes = sorted({*record.barcodes, code})

    for catalog_minifig in bundle.minifigs:
        catalog_minifig.barcodes = sorted(codes_by_fig_num.get(catalog_minifig.fig_num, ()))


def list_series(bundle: CatalogBundle) -> list[list[CatalogSet]]:
    """Return the variants of each series.

    A series has several variants with figures under one base number. A gift pack or a series of
    cars has not, and keeps its barcode as a set.
    """
    theme_ids = find_theme_subtree(bundle.themes, COLLECTIBLE_MINIFIGURES_THEME_ID)
    variants_by_base_number = defaultdict(list)
    for record in bundle.sets:
        if record.theme_id in theme_ids:
            variants_by_base_number[record.set_num.rsplit("-", 1)[0]].append(record)
    return [
        variants
        for variants in variants_by_base_number.values()
        if sum(1 for variant in variants if variant.minifigs) > 1
    ]


def find_theme_subtree(themes: list[CatalogTheme], root_id: int) -> set[int]:
    theme_ids = {root_id}
    while child_ids := {theme.id for theme in themes if theme.parent_id in theme_ids} - theme_ids:
        theme_ids |= child_ids
    return theme_ids
