from pathlib import Path

from ochava.accounts.agencies import get_agency
from ochava.accounts.models import Agency
from ochava.administration.schemas import AgencyUpdate
from ochava.core.context import AgencyContext, apply_changes
from ochava.core.database import run_after_commit
from ochava.core.errors import FieldError
from ochava.properties.photo_files import PhotoFiles
from ochava.sharing.notifications import mark_partners_changed


def update_agency(context: AgencyContext, body: AgencyUpdate) -> Agency:
    agency = get_agency(context)
    apply_changes(agency, body.model_dump(exclude_unset=True))
    agency.enabled_currencies = list(dict.fromkeys(agency.enabled_currencies))
    defaults = {agency.default_currency, agency.default_sale_currency, agency.default_rent_currency}
    if not defaults.issubset(agency.enabled_currencies):
        raise FieldError(
            "enabledCurrencies",
            code="default_currency_disabled",
            message="enabledCurrencies must include every default currency.",
        )
    mark_partners_changed(context, "partnerships")
    return agency


def replace_logo(context: AgencyContext, file_key: str | None, photo_directory: Path) -> Agency:
    agency = get_agency(context)
    if agency.logo_file_key:
        previous_files = PhotoFiles(photo_directory, agency.id, agency.logo_file_key)
        run_after_commit(context.session, previous_files.delete)
    agency.logo_file_key = file_key
    mark_partners_changed(context, "partnerships")
    return agency
