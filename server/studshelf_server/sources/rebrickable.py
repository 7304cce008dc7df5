"""Joins Rebrickable's tables into sets with their minifigures."""

from collections import Counter, defaultdict
from collections.abc import Iterable, Mapping
from dataclasses import dataclass
from graphlib import CycleError, TopologicalSorter

from studshelf_server.sources.errors import SourceError
from studshelf_server.sources.fetch import SourceFile
from studshelf_server.sources.rebrickable_tables import (
    InventoryMinifigRow,
    InventoryRow,
    InventorySetRow,
    MinifigRow,
    SetRow,
    ThemeRow,
    parse_table,
)


@dataclass(frozen=True)
class RebrickableCatalog:
    themes: dict[int, ThemeRow]
    sets: dict[str, SetRow]
    minifigs: dict[str, MinifigRow]
    minifig_quantities: dict[str, Counter[str]]
    """Quantities by set_num and fig_num, with the figures of sub-sets included."""


def parse_rebrickable_files(files: Mapping[str, SourceFile]) -> RebrickableCatalog:
    themes = {row.id: row for row in parse_table(files["themes"], ThemeRow)}
    sets = {row.set_num: row for row in parse_table(files["sets"], SetRow)}
    minifigs = {row.fig_num: row for row in parse_table(files["minifigs"], MinifigRow)}

    referenced_ids = {row.theme_id for row in sets.values()}
    referenced_ids |= {row.parent_id for row in themes.values() if row.parent_id is not None}
    if missing_ids := referenced_ids - themes.keys():
        raise SourceError(f"{files['themes'].name} lacks the referenced theme {min(missing_ids)}.")
    # The app rejects a whole bundle that fails one of these checks.
    check_theme_cycles(files["themes"].name, themes.values())
    check_unique_numbers(files["sets"].name, sets)
    check_unique_numbers(files["minifigs"].name, minifigs)

    inventories = Inventories(
        parse_table(files["inventories"], InventoryRow),
        [
            row
            for row in parse_table(files["inventory_minifigs"], InventoryMinifigRow)
            if row.fig_num in minifigs and row.quantity > 0
        ],
        [row for row in parse_table(files["inventory_sets"], InventorySetRow) if row.quantity > 0],
    )
    quantities = {set_num: inventories.count_minifigs(set_num) for set_num in sets}
    return RebrickableCatalog(themes, sets, minifigs, quantities)


def check_theme_cycles(file_name: str, themes: Iterable[ThemeRow]) -> None:
    try:
        TopologicalSorter({row.id: [row.parent_id] for row in themes}).prepare()
    except CycleError as error:
        raise SourceError(f"{file_name} has the parent_id cycle {error.args[1]}.") from error


def check_unique_numbers(file_name: str, numbers: Iterable[str]) -> None:
    [(number, row_count)] = Counter(map(str.lower, numbers)).most_common(1)
    if row_count > 1:
        raise SourceError(f"{file_name} has {row_count} rows for {number} that differ in case.")


class Inventories:
    """The contents of each set, according to its lowest inventory version."""

    def __init__(
        self,
        inventories: list[InventoryRow],
        minifig_rows: list[InventoryMinifigRow],
        subset_rows: list[InventorySetRow],
    ) -> None:
        lowest_version_last = sorted(inventories, key=lambda row: -row.version)
        self.inventory_ids = {row.set_num: row.id for row in lowest_version_last}
        self.minifig_rows = defaultdict(list)
        for minifig_row in minifig_rows:
            self.minifig_rows[minifig_row.inventory_id].append(minifig_row)
        self.subset_rows = defaultdict(list)
        for subset_row in subset_rows:
            self.subset_rows[subset_row.inventory_id].append(subset_row)

    def count_minifigs(self, set_num: str, ancestors: tuple[str, ...] = ()) -> Counter[str]:
        quantities: Counter[str] = Counter()
        inventory_id = self.inventory_ids.get(set_num)
        if inventory_id is None or set_num in ancestors:
            return quantities
        for row in self.minifig_rows.get(inventory_id, []):
            quantities[row.fig_num] += row.quantity
        for subset in self.subset_rows.get(inventory_id, []):
            subset_quantities = self.count_minifigs(subset.set_num, (*ancestors, set_num))
            for fig_num, quantity in subset_quantities.items():
                quantities[fig_num] += quantity * subset.quantity
        return quantities
