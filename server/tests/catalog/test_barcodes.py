from datetime import UTC, date, datetime

import pytest

from studshelf_server.bundles import schemas
from studshelf_server.catalog.barcodes import assign_minifig_barcodes

SERIES_THEME_ID = 2
OTHER_THEME_ID = 3
EAN = "2000000710457"


def create_set(set_num, fig_nums, barcodes=(), theme_id=SERIES_THEME_ID):
    return schemas.CatalogSet(
        set_num=set_num,
        name="Set",
        year=2024,
        theme_id=theme_id,
        num_parts=1,
        image_url=None,
        barcodes=barcodes,
        retail_prices={},
        retire_date=None,
        minifigs=[{"fig_num": fig_num, "qty": 1} for fig_num in fig_nums],
        resale_estimate_usd=None,
        updated_at=datetime(2027, 1, 1, tzinfo=UTC),
    )


def find_code_matches(code, sets, box_codes=None):
    """Return the numbers of the sets and figures that have `code` after the assignment."""
    bundle = schemas.CatalogBundle(
        sets=sets,
        themes=[
            {"id": theme_id, "name": "Theme", "parent_id": parent_id}
            for theme_id, parent_id in [(535, None), (1, 535), (2, 1), (3, None)]
        ],
        minifigs=[{"fig_num": n, "name": n, "image_url": None, "barcodes": []} for n in "abc"],
        rate_table={"date": date(2027, 1, 1), "units_per_eur": {}},
    )
    assign_minifig_barcodes(bundle, box_codes or {})
    return [record.set_num for record in bundle.sets if code in record.barcodes] + [
        minifig.fig_num for minifig in bundle.minifigs if code in minifig.barcodes
    ]


def test_series_ean_moves_to_every_figure_of_its_base_number():
    sets = [
        create_set("71045-0", [], [EAN]),
        create_set("71045-1", ["a"]),
        create_set("71045-2", ["b"]),
        create_set("71046-1", ["c"]),
    ]

    assert find_code_matches(EAN, sets) == ["a", "b"]


@pytest.mark.parametrize(
    "sets",
    [
        [create_set("1-1", ["a", "b"], [EAN])],
        [create_set("1-1", [], [EAN]), create_set("1-2", [])],
        [
            create_set("1-1", ["a"], [EAN], OTHER_THEME_ID),
            create_set("1-2", ["b"], [], OTHER_THEME_ID),
        ],
    ],
    ids=["gift-pack", "series-without-figures", "other-theme"],
)
def test_ean_outside_a_figure_series_stays_on_its_set(sets):
    assert find_code_matches(EAN, sets) == ["1-1"]


@pytest.mark.parametrize(
    ("fig_nums", "expected_match"), [(["a"], "a"), (["a", "b"], "1-1"), ([], "1-1")]
)
def test_box_code_goes_on_the_only_figure_or_else_on_the_set(fig_nums, expected_match):
    sets = [create_set("1-1", fig_nums), create_set("1-2", ["c"])]

    matches = find_code_matches("9000001", sets, {"9000001": "1-1", "9000002": "7-1"})

    assert matches == [expected_match]
