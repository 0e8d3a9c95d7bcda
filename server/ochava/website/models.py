from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from ochava.core.models import TenantRecord, tenant_foreign_key, tenant_index


class Website(TenantRecord):
    """An agency's website settings. Without a row, the key and the catalogue are off."""

    __tablename__ = "websites"
    __table_args__ = (tenant_index(unique=True),)

    key_hash: Mapped[str | None] = mapped_column(unique=True)
    key_created_at: Mapped[datetime | None]
    catalog_enabled: Mapped[bool] = mapped_column(default=False)
    # Never changes, so that published links survive a change of the agency's name.
    slug: Mapped[str] = mapped_column(unique=True)


class PropertyLink(TenantRecord):
    """The private address of one property's page. Deleting the row revokes it."""

    __tablename__ = "property_links"
    __table_args__ = (
        tenant_foreign_key("property_id", "properties", cascade=True),
        tenant_index("property_id", unique=True),
    )

    property_id: Mapped[str]
    # Not hashed: members send the same link again, and it reveals only what a sheet does.
    token: Mapped[str] = mapped_column(unique=True)
