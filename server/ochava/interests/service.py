from ochava.clients.models import Client
from ochava.core.context import AgencyContext, apply_changes
from ochava.core.errors import FieldError
from ochava.core.text import fold_text
from ochava.interests.models import Interest
from ochava.interests.schemas import InterestCreate, InterestUpdate, NewInterest
from ochava.matching.service import match_interests


def prepare_interest(interest: Interest, field_prefix: str = "") -> None:
    """Check the rules that span fields, and set the derived columns."""
    if interest.min_price and interest.max_price and interest.min_price > interest.max_price:
        raise FieldError(
            f"{field_prefix}maxPrice",
            code="max_below_min",
            message="maxPrice must not be less than minPrice.",
        )
    circle = (interest.center_lat, interest.center_lng, interest.radius_km)
    if None in circle and any(value is not None for value in circle):
        raise FieldError(
            f"{field_prefix}radiusKm",
            code="incomplete_radius",
            message="centerLat, centerLng and radiusKm must be set together.",
        )
    interest.zone_keys = [fold_text(zone) for zone in interest.zones]


def insert_interest(
    context: AgencyContext, client_id: str, body: NewInterest, field_prefix: str = ""
) -> Interest:
    """Store an interest. The caller runs the matcher, once for all that it stores."""
    interest = Interest(**body.model_dump(exclude={"client_id"}), client_id=client_id)
    prepare_interest(interest, field_prefix)
    return context.add(interest)


def create_interest(context: AgencyContext, body: InterestCreate) -> Interest:
    client = context.get_reference(Client, body.client_id, field="clientId")
    interest = insert_interest(context, client.id, body)
    match_interests(context, client, [interest])
    return interest


def update_interest(context: AgencyContext, interest: Interest, body: InterestUpdate) -> None:
    apply_changes(interest, body.model_dump(exclude_unset=True))
    prepare_interest(interest)
    match_interests(context, context.get(Client, interest.client_id), [interest])
