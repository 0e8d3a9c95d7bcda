"""What leases forbid other areas to do."""

from ochava.core.context import AgencyContext
from ochava.core.errors import ConflictError
from ochava.rentals.enums import LeaseStatus
from ochava.rentals.models import Charge, Lease
from ochava.rentals.settlements.models import Deduction, Settlement


def has_active_lease(context: AgencyContext, property_id: str) -> bool:
    leases = context.select(Lease).where(Lease.property_id == property_id)
    statuses = context.session.scalars(leases.with_only_columns(Lease.status)).all()
    return LeaseStatus.ACTIVE in statuses


def validate_no_active_lease(context: AgencyContext, property_id: str) -> None:
    if has_active_lease(context, property_id):
        raise ConflictError(
            code="property_has_active_lease", message="The property has an active lease."
        )


def validate_property_has_no_lease(context: AgencyContext, property_id: str) -> None:
    if context.exists(context.select(Lease).where(Lease.property_id == property_id)):
        raise ConflictError(code="property_has_lease", message="The property has a lease.")


def validate_client_has_no_lease(context: AgencyContext, client_id: str) -> None:
    # A former owner appears only on charges and settlements.
    statements = (
        context.select(Lease).where(Lease.tenant_client_id == client_id),
        context.select(Lease).where(Lease.owner_client_id == client_id),
        context.select(Charge).where(Charge.owner_client_id == client_id),
        context.select(Settlement).where(Settlement.owner_client_id == client_id),
    )
    if any(context.exists(statement) for statement in statements):
        raise ConflictError(code="client_has_lease", message="The client holds a lease.")


def validate_cost_is_not_deducted(context: AgencyContext, cost_id: str) -> None:
    if context.exists(context.select(Deduction).where(Deduction.cost_id == cost_id)):
        raise ConflictError(
            code="cost_already_deducted", message="The cost is deducted in a settlement."
        )
