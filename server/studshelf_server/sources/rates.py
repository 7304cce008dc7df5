"""Parses the European Central Bank's daily reference rates."""

import datetime
import math

from defusedxml import ElementTree

from studshelf_server.bundles.schemas import RateTable
from studshelf_server.sources.errors import SourceError
from studshelf_server.sources.fetch import SourceFile


def parse_rate_table(file: SourceFile) -> RateTable:
    try:
        day = ElementTree.fromstring(file.content).find(".//*[@time]")
        if day is None:
            raise ValueError("no element has a time attribute")
        date = datetime.date.fromisoformat(day.attrib["time"])
        rates = {cube.attrib["currency"]: float(cube.attrib["rate"]) for cube in day}
    except (ElementTree.ParseError, KeyError, ValueError) as error:
        raise SourceError(f"{file.name} is truncated or corrupt: {error}.") from error
    if "USD" not in rates:
        raise SourceError(f"{file.name} lacks the USD rate, which resale values need.")
    for currency, rate in rates.items():
        if not 0 < rate < math.inf:
            raise SourceError(f"{file.name} has the invalid rate {rate} for {currency}.")
    return RateTable(date=date, units_per_eur={**rates, "EUR": 1})
