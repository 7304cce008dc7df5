"""Parsers for the values that operators type or export. Each raises ValueError with the cause."""

import re
from contextlib import suppress
from datetime import date, datetime
from decimal import ROUND_HALF_UP, Decimal

MAX_AMOUNT = Decimal("9999999.99")
CURRENCY_SYMBOLS = {"EUR": "€", "GBP": "£", "JPY": "¥"}
AMOUNT_PATTERNS = (
    re.compile(r"(?P<units>\d+|[1-9]\d{0,2}(,\d{3})+)?(\.(?P<fraction>\d+))?", re.ASCII),
    re.compile(r"(?P<units>\d+|[1-9]\d{0,2}(\.\d{3})+)?(,(?P<fraction>\d+))?", re.ASCII),
)
UNAMBIGUOUS_DATE_FORMATS = ("%Y/%m/%d", "%d/%b/%Y", "%d/%B/%Y", "%b/%d/%Y", "%B/%d/%Y", "%d/%b/%y")
DAY_FIRST_FORMATS = ("%d/%m/%Y", "%d/%m/%y")
MONTH_FIRST_FORMATS = ("%m/%d/%Y", "%m/%d/%y")


def create_set_key(set_num: str) -> str:
    """Return the case-insensitive form under which operator data refers to a set."""
    key = set_num.strip().lstrip("#'").strip().lower()
    return key if "-" in key else f"{key}-1"


def parse_digits(text: str) -> str:
    """Return the digits of a code, without the decoration that a spreadsheet adds."""
    if re.fullmatch(r"\d([.,]\d+)?E\+?\d+", text, re.IGNORECASE):
        raise ValueError("is in scientific notation; format the column as text and export again")
    digits = re.sub(r"""[.,]0{1,2}$|[.,](?=[0-9]{3})|[\s'"=-]""", "", text)
    if not re.fullmatch(r"[0-9]+", digits):
        raise ValueError("must contain only digits")
    return digits


def parse_barcode(text: str) -> str:
    """Return an EAN or UPC as 13 digits. Spreadsheets drop leading zeros, so pad first."""
    digits = parse_digits(text).lstrip("0")
    if not 8 <= len(digits) <= 13:
        raise ValueError("must have 12 or 13 digits")
    barcode = digits.zfill(13)
    if (sum(map(int, barcode[::2])) + 3 * sum(map(int, barcode[1::2]))) % 10:
        raise ValueError("has an invalid check digit")
    return barcode


def parse_amount(text: str, currency: str) -> Decimal:
    """Parse an amount with a decimal point or comma, rounded to cents."""
    number = text.upper().replace(currency, "").replace(CURRENCY_SYMBOLS.get(currency, "$"), "")
    number = re.sub(r"[\s'\u2019]", "", number)
    matches = [pattern.fullmatch(number) for pattern in AMOUNT_PATTERNS]
    amounts = {
        Decimal(re.sub("[.,]", "", match["units"] or "0") + "." + (match["fraction"] or "0"))
        for match in matches
        if match and number
    }
    if not amounts:
        raise ValueError(f"is not an amount in {currency}, such as 49.99")
    if len(amounts) > 1:
        raise ValueError("has an ambiguous separator; write it with two decimals")
    amount = amounts.pop()
    if amount > MAX_AMOUNT:
        raise ValueError(f"exceeds the limit of {MAX_AMOUNT:,}")
    return amount.quantize(Decimal("0.01"), ROUND_HALF_UP)


def parse_date(text: str, is_month_first: bool = False) -> date:
    without_time = re.sub(r"[T ]\d{1,2}:\d{2}.*$", "", text)
    normalized_text = re.sub(r"[\s.,/-]+", "/", without_time.strip())
    numeric_formats = MONTH_FIRST_FORMATS if is_month_first else DAY_FIRST_FORMATS
    for date_format in (*numeric_formats, *UNAMBIGUOUS_DATE_FORMATS):
        with suppress(ValueError):
            parsed_date = datetime.strptime(normalized_text, date_format).date()  # noqa: DTZ007
            if 1949 <= parsed_date.year <= 2100:
                return parsed_date
    order = "month/day/year" if is_month_first else "day/month/year"
    raise ValueError(f"is not a date in the form {order} or YYYY-MM-DD")


def is_month_first_column(texts: set[str]) -> bool:
    """Return whether more of `texts` are valid as month/day/year than as day/month/year."""

    def count_valid_dates(is_month_first: bool) -> int:
        valid_count = 0
        for text in texts:
            with suppress(ValueError):
                parse_date(text, is_month_first)
                valid_count += 1
        return valid_count

    return count_valid_dates(True) > count_valid_dates(False)
