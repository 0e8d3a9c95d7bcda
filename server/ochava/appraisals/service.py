from decimal import Decimal
from typing import Any

from sqlalchemy.orm import InstrumentedAttribute

from ochava.appraisals.formula import compute_suggested_value
from ochava.appraisals.models import Appraisal
from ochava.appraisals.schemas import AppraisalCreate, AppraisalUpdate, Comparable
from ochava.core.context import AgencyContext, apply_changes
from ochava.core.errors import FieldError
from ochava.core.money import MAX_AMOUNT, Currency
from ochava.core.permissions import Permission
from ochava.properties.enums import PropertyType
from ochava.properties.models import Property
from ochava.properties.schemas import PropertyUpdate
from ochava.properties.service import update_property
from ochava.timeline.models import TimelineKind
from ochava.timeline.service import delete_events, record_event


def get_area_column(property_type: PropertyType) -> InstrumentedAttribute[float | None]:
    return Property.total_m2 if property_type == PropertyType.LAND else Property.covered_m2


def get_area(record: Property) -> float | None:
    area: float | None = getattr(record, get_area_column(record.type).key)
    return area


def set_area(context: AgencyContext, record: Property, area_m2: float) -> None:
    if area_m2 != get_area(record):
        field = "totalM2" if record.type == PropertyType.LAND else "coveredM2"
        update_property(context, record, PropertyUpdate.model_validate({field: area_m2}))


def dump_comparables(comparables: list[Comparable], currency: Currency) -> list[dict[str, Any]]:
    for index, comparable in enumerate(comparables):
        if comparable.currency not in (None, currency):
            raise FieldError(
                f"comparables.{index}.currency",
                code="comparable_currency_mismatch",
                message=f"Every comparable must be priced in {currency}.",
            )
    return [comparable.model_dump(exclude={"currency"}) for comparable in comparables]


def set_suggested_value(appraisal: Appraisal) -> None:
    comparables = [(item["price"], item["m2"]) for item in appraisal.comparables]
    value = compute_suggested_value(comparables, appraisal.area_m2, appraisal.adjustment_pct)
    if not 0 < value <= MAX_AMOUNT:
        raise FieldError(
            "areaM2",
            code="appraisal_out_of_range",
            message=f"suggestedValue must be between 1 and {MAX_AMOUNT}.",
        )
    appraisal.suggested_value = Decimal(value)


def record_appraisal_event(context: AgencyContext, appraisal: Appraisal) -> None:
    record_event(
        context,
        TimelineKind.APPRAISAL,
        at=appraisal.created_at,
        property_id=appraisal.property_id,
        ref_id=appraisal.id,
        permission=Permission.SALES,
        details={"suggestedValue": appraisal.suggested_value, "currency": appraisal.currency},
    )


def create_appraisal(context: AgencyContext, body: AppraisalCreate) -> Appraisal:
    record = context.get_reference(Property, body.property_id, field="propertyId")
    area_m2 = body.area_m2 or get_area(record)
    if not area_m2:
        raise FieldError(
            "areaM2", code="required", message="The property has no area: send areaM2."
        )
    appraisal = Appraisal(
        **body.model_dump(exclude={"comparables", "date", "area_m2"}),
        comparables=dump_comparables(body.comparables, body.currency),
        date=body.date or context.today,
        area_m2=area_m2,
        member_id=context.member_id,
    )
    set_suggested_value(appraisal)
    context.add(appraisal)
    set_area(context, record, area_m2)
    record_appraisal_event(context, appraisal)
    return appraisal


def update_appraisal(context: AgencyContext, appraisal: Appraisal, body: AppraisalUpdate) -> None:
    if body.area_m2 and body.area_m2 != appraisal.area_m2:
        set_area(context, context.get(Property, appraisal.property_id), body.area_m2)
    apply_changes(appraisal, body.model_dump(exclude_unset=True, exclude={"comparables"}))
    if body.comparables:
        appraisal.comparables = dump_comparables(body.comparables, appraisal.currency)
    set_suggested_value(appraisal)
    delete_events(context, appraisal.id)
    record_appraisal_event(context, appraisal)


def delete_appraisal(context: AgencyContext, appraisal: Appraisal) -> None:
    delete_events(context, appraisal.id)
    context.delete(appraisal)
