from sqlalchemy import Select

from ochava.core.context import AgencyContext, apply_changes
from ochava.core.filters import build_equality_filters
from ochava.core.money import validate_precision
from ochava.costs.models import PropertyCost
from ochava.costs.schemas import CostCreate, CostQuery, CostUpdate
from ochava.properties.models import Property


def select_costs(context: AgencyContext, query: CostQuery) -> Select[PropertyCost]:
    filters = build_equality_filters({PropertyCost.property_id: query.property_id})
    return context.select(PropertyCost).where(*filters)


def create_cost(context: AgencyContext, body: CostCreate) -> PropertyCost:
    context.validate_reference(Property, body.property_id, field="propertyId")
    validate_precision(body.amount, body.currency, field="amount")
    cost = PropertyCost(**body.model_dump(exclude={"date"}), date=body.date or context.today)
    return context.add(cost)


def update_cost(cost: PropertyCost, body: CostUpdate) -> None:
    apply_changes(cost, body.model_dump(exclude_unset=True))
    validate_precision(cost.amount, cost.currency, field="amount")
