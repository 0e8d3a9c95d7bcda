"""The role table."""

from enum import StrEnum


class Role(StrEnum):
    ADMIN = "admin"
    AGENT = "agent"
    RENTALS = "rentals"


class Permission(StrEnum):
    # Properties, property costs, clients, interests, calls, agenda and search.
    RECORDS = "records"
    DELETE_PROPERTY = "deleteProperty"
    # Appraisals, deals, signboards, ads and partner material.
    SALES = "sales"
    # Leases, charges, payments, settlements and index values.
    RENTALS = "rentals"
    # Expenses, staff, partners, website, agency settings, import and export.
    ADMINISTRATION = "administration"


PERMISSIONS_BY_ROLE = {
    Role.ADMIN: tuple(Permission),
    Role.AGENT: (Permission.RECORDS, Permission.DELETE_PROPERTY, Permission.SALES),
    Role.RENTALS: (Permission.RECORDS, Permission.RENTALS),
}
