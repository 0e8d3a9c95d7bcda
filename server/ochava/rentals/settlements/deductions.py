from collections.abc import Sequence

from ochava.core.context import AgencyContext
from ochava.core.errors import ConflictError, FieldError
from ochava.core.models import generate_id
from ochava.core.money import MAX_AMOUNT, validate_precision
from ochava.costs.models import PropertyCost
from ochava.rentals.guards import validate_cost_is_not_deducted
from ochava.rentals.settlements.drafts import update_payout
from ochava.rentals.settlements.models import Deduction, Settlement
from ochava.rentals.settlements.schemas import DeductionCreate

MAX_COST_COUNT = 100


def validate_is_draft(settlement: Settlement) -> None:
    if settlement.statement_id:
        raise ConflictError(code="settlement_issued", message="An issued settlement is frozen.")


def list_deductible_costs(context: AgencyContext, settlement: Settlement) -> Sequence[PropertyCost]:
    is_deducted = context.select(Deduction).where(Deduction.cost_id == PropertyCost.id).exists()
    statement = context.select(PropertyCost).where(
        PropertyCost.property_id == settlement.lease.property_id,
        PropertyCost.currency == settlement.currency,
        ~is_deducted,
    )
    return context.session.scalars(
        statement.order_by(PropertyCost.date.desc()).limit(MAX_COST_COUNT)
    ).all()


def build_cost_deduction(context: AgencyContext, draft: Settlement, cost_id: str) -> Deduction:
    cost = context.get_reference(PropertyCost, cost_id, field="costId")
    if (cost.property_id, cost.currency) != (draft.lease.property_id, draft.currency):
        raise FieldError(
            "costId",
            code="cost_not_deductible",
            message="The cost must have the settlement's property and currency.",
        )
    validate_cost_is_not_deducted(context, cost.id)
    return Deduction(concept=cost.concept, amount=cost.amount, cost_id=cost.id)


def build_typed_deduction(draft: Settlement, body: DeductionCreate) -> Deduction:
    for field, value in {"concept": body.concept, "amount": body.amount}.items():
        if value is None:
            raise FieldError(field, code="required", message=f"Send {field} or costId.")
    validate_precision(body.amount, draft.currency, field="amount")
    return Deduction(concept=body.concept, amount=body.amount)


def create_deduction(context: AgencyContext, body: DeductionCreate) -> Deduction:
    draft = context.get_reference(Settlement, body.settlement_id, field="settlementId")
    validate_is_draft(draft)
    if body.cost_id:
        deduction = build_cost_deduction(context, draft, body.cost_id)
        if body.concept or body.amount:
            raise FieldError(
                "costId", code="invalid", message="costId excludes concept and amount."
            )
    else:
        deduction = build_typed_deduction(draft, body)
    draft.deduction_total += deduction.amount
    if draft.deduction_total > MAX_AMOUNT:
        raise FieldError("amount", code="too_large", message=f"Deductions exceed {MAX_AMOUNT}.")
    deduction.id, deduction.settlement_id = body.id or generate_id(), draft.id
    update_payout(context, draft)
    return context.add(deduction)


def delete_deduction(context: AgencyContext, deduction: Deduction) -> None:
    draft = context.get(Settlement, deduction.settlement_id)
    validate_is_draft(draft)
    context.delete(deduction)
    draft.deduction_total -= deduction.amount
    update_payout(context, draft)
