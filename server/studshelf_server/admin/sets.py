"""Set search and corrections."""

from flask import Blueprint, abort, flash, redirect, render_template, request, url_for
from flask.typing import ResponseReturnValue

from studshelf_server.catalog import search
from studshelf_server.catalog.corrections import correct_set, remove_corrections
from studshelf_server.sources import set_fields
from studshelf_server.sources.set_fields import PRICE_PREFIX, normalize_field

DEFAULT_CURRENCIES = ("USD", "EUR", "GBP", "CAD")
MAX_QUERY_LENGTH = 120

blueprint = Blueprint("sets", __name__, url_prefix="/sets")


@blueprint.get("")
def list_sets() -> str:
    query = request.args.get("q", "").strip()[:MAX_QUERY_LENGTH]
    return render_template(
        "admin/sets.html",
        query=query,
        listings=search.search_sets(query) if query else search.list_corrected_sets(),
        max_result_count=search.MAX_RESULT_COUNT,
    )


@blueprint.get("/<path:set_num>")
def show_set(set_num: str) -> str:
    return render_form(get_listing(set_num), errors={})


@blueprint.post("/<path:set_num>")
def save_set(set_num: str) -> ResponseReturnValue:
    listing = get_listing(set_num)
    values, errors = {}, {}
    for labels in list_form_sections(listing).values():
        for field in labels.keys() & request.form.keys():
            text = request.form[field].strip()
            try:
                values[field] = normalize_field(field, text) if text else ""
            except ValueError as error:
                errors[field] = f"This {error}."
    if errors:
        return render_form(listing, errors), 400
    correct_set(listing, values)
    flash("Saved. The next build publishes your corrections.", "success")
    return redirect(url_for(".show_set", set_num=set_num))


@blueprint.post("/<path:set_num>/reset")
def reset_set(set_num: str) -> ResponseReturnValue:
    remove_corrections(get_listing(set_num))
    flash("Corrections removed. The next build publishes the imported values.", "success")
    return redirect(url_for(".show_set", set_num=set_num))


def get_listing(set_num: str) -> search.SetListing:
    return search.find_set(set_num) or abort(404, f"The catalog has no set {set_num}.")


def list_form_sections(listing: search.SetListing) -> dict[str, dict[str, str]]:
    """Return the field labels by section title and field name."""
    price_fields = [PRICE_PREFIX + currency for currency in DEFAULT_CURRENCIES]
    price_fields += [field for field in listing.fields if field.startswith(PRICE_PREFIX)]
    return {
        "Barcodes": {set_fields.EAN: "EAN", set_fields.UPC: "UPC"},
        "Retail price": {field: field.removeprefix(PRICE_PREFIX) for field in price_fields},
        "Resale and retirement": {
            set_fields.RESALE_NEW: "Sealed value (USD)",
            set_fields.RESALE_USED: "Used value (USD)",
            set_fields.RETIRE_DATE: "Retirement date",
        },
    }


def render_form(listing: search.SetListing, errors: dict[str, str]) -> str:
    return render_template(
        "admin/set.html", listing=listing, sections=list_form_sections(listing), errors=errors
    )
