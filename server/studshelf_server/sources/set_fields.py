"""The per-set values that operators supply, shared by the CSV import and the correction form.

Values are stored as canonical text by field name, so that a partial file merges into stored
values, and corrections overlay those, by dictionary union. A correction of "" clears a value.
"""

import re
from functools import lru_cache

from studshelf_server.sources.values import parse_amount, parse_barcode, parse_date

SetFields = dict[str, str]

EAN = "ean"
UPC = "upc"
RESALE_NEW = "resale_new_USD"
RESALE_USED = "resale_used_USD"
RETIRE_DATE = "retire_date"
PRICE_PREFIX = "price_"
BARCODE_SEPARATOR = ", "


# Prices and dates repeat across most rows of a file.
@lru_cache(maxsize=8192)
def normalize_field(field: str, text: str, is_month_first: bool = False) -> str:
    """Return the canonical text of a non-empty value, or raise ValueError with the cause."""
    if field in (EAN, UPC):
        codes = re.split(r"(?<=[0-9]{8})\s*[,;]\s*(?=[0-9]{8})", text)
        return BARCODE_SEPARATOR.join(parse_barcode(code) for code in codes)
    if field == RETIRE_DATE:
        return parse_date(text, is_month_first).isoformat()
    return str(parse_amount(text, currency=field[-3:]))


def list_barcodes(fields: SetFields) -> list[str]:
    texts = [fields[field] for field in (EAN, UPC) if fields.get(field)]
    return sorted({code for text in texts for code in text.split(BARCODE_SEPARATOR)})


def get_retail_prices(fields: SetFields) -> dict[str, float]:
    return {
        field.removeprefix(PRICE_PREFIX): float(text)
        for field, text in sorted(fields.items())
        if text and field.startswith(PRICE_PREFIX)
    }


def get_amount(fields: SetFields, field: str) -> float | None:
    return float(fields[field]) if fields.get(field) else None
