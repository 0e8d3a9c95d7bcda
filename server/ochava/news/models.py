from enum import StrEnum
from typing import Any

from sqlalchemy.orm import Mapped

from ochava.core.models import TenantRecord, tenant_index
from ochava.core.permissions import Permission


class NewsKind(StrEnum):
    IMPORT_COMPLETED = "importCompleted"
    NEW_PROPERTY = "newProperty"
    PRICE_CHANGE = "priceChange"
    NEW_MATCH = "newMatch"
    INQUIRY = "inquiry"
    SHARE_RECEIVED = "shareReceived"
    PARTNERSHIP_REQUEST = "partnershipRequest"
    PARTNERSHIP_ACCEPTED = "partnershipAccepted"
    RENT_DUE = "rentDue"
    LEASE_ENDING = "leaseEnding"
    RENT_ADJUSTMENT = "rentAdjustment"


class NewsRefType(StrEnum):
    IMPORT = "import"
    PROPERTY = "property"
    CLIENT = "client"
    PARTNERSHIP = "partnership"
    SHARED_PROPERTY = "sharedProperty"
    LEASE = "lease"


class NewsEntry(TenantRecord):
    __tablename__ = "news_entries"
    __table_args__ = (tenant_index("created_at"), tenant_index("ref_id"))

    kind: Mapped[NewsKind]
    ref_type: Mapped[NewsRefType]
    ref_id: Mapped[str]
    # Only members with this permission see the entry.
    permission: Mapped[Permission]
    details: Mapped[dict[str, Any]]
