"""Wire schemas of the catalog manifest and bundle."""

import datetime

from pydantic import Field

from studshelf_server.wire import WireModel


class CatalogManifest(WireModel):
    version: str = Field(description="Identifies the bundle. Compare for equality only.")
    updated_at: datetime.datetime = Field(description="When this bundle became the current one.")
    url: str = Field(description="The bundle's URL, absolute or relative to the API address.")
    sha256: str = Field(description="Hexadecimal digest of the compressed bundle.")


class CatalogSetMinifig(WireModel):
    fig_num: str
    qty: int


class CatalogSet(WireModel):
    set_num: str
    name: str
    year: int
    theme_id: int
    num_parts: int
    image_url: str | None
    barcodes: list[str] = Field(description="EAN and UPC codes as 13 digits, and box codes.")
    retail_prices: dict[str, float] = Field(description="Prices by ISO 4217 currency code.")
    retire_date: datetime.date | None
    minifigs: list[CatalogSetMinifig]
    resale_estimate_usd: float | None = Field(description="Value of a sealed copy.")
    resale_used_estimate_usd: float | None = Field(
        default=None, description="Value of an opened copy.", exclude_if=lambda value: value is None
    )
    updated_at: datetime.datetime


class CatalogTheme(WireModel):
    id: int
    name: str
    parent_id: int | None


class CatalogMinifig(WireModel):
    fig_num: str
    name: str
    image_url: str | None
    barcodes: list[str]


class RateTable(WireModel):
    date: datetime.date
    units_per_eur: dict[str, float] = Field(description="Rates by currency code, EUR included.")


class CatalogBundle(WireModel):
    """The content of a bundle after decompression."""

    sets: list[CatalogSet]
    themes: list[CatalogTheme]
    minifigs: list[CatalogMinifig]
    rate_table: RateTable
