from sqlalchemy import exists
from sqlalchemy.orm import Mapped, mapped_column, relationship

from ochava.clients.models import Client
from ochava.core.models import TenantRecord, tenant_foreign_key, tenant_index
from ochava.interests.models import Interest
from ochava.properties.models import Property


class Match(TenantRecord):
    __tablename__ = "matches"
    __table_args__ = (
        tenant_foreign_key("interest_id", "interests", cascade=True),
        tenant_foreign_key("property_id", "properties", cascade=True),
        tenant_foreign_key("client_id", "clients", cascade=True),
        tenant_index("interest_id", "property_id", unique=True),
        tenant_index("property_id", "dismissed"),
        tenant_index("client_id", "dismissed"),
        tenant_index("property_id", "client_id", "dismissed"),
        tenant_index("seen", "dismissed"),
        tenant_index("dismissed"),
    )

    interest_id: Mapped[str]
    property_id: Mapped[str]
    client_id: Mapped[str]
    seen: Mapped[bool] = mapped_column(default=False)
    dismissed: Mapped[bool] = mapped_column(default=False)

    interest: Mapped[Interest] = relationship(viewonly=True)
    property: Mapped[Property] = relationship(viewonly=True)
    client: Mapped[Client] = relationship(viewonly=True)


earlier_matches = Match.__table__.alias("earlier_matches")

# A client's overlapping interests each match the same property. Lists and counts take the oldest.
IS_PRIMARY_MATCH = ~exists().where(
    earlier_matches.c.agency_id == Match.agency_id,
    earlier_matches.c.property_id == Match.property_id,
    earlier_matches.c.client_id == Match.client_id,
    earlier_matches.c.dismissed == Match.dismissed,
    earlier_matches.c.row_id < Match.row_id,
)
