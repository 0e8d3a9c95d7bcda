"""The status flow of a property."""

from ochava.properties.enums import Operation, PropertyStatus

NEXT_STATUSES = {
    PropertyStatus.APPRAISAL: (PropertyStatus.AVAILABLE, PropertyStatus.WITHDRAWN),
    PropertyStatus.AVAILABLE: (PropertyStatus.RESERVED, PropertyStatus.WITHDRAWN),
    PropertyStatus.RESERVED: (
        PropertyStatus.SOLD,
        PropertyStatus.RENTED,
        PropertyStatus.AVAILABLE,
        PropertyStatus.WITHDRAWN,
    ),
    PropertyStatus.SOLD: (PropertyStatus.WITHDRAWN,),
    PropertyStatus.RENTED: (PropertyStatus.AVAILABLE, PropertyStatus.WITHDRAWN),
    PropertyStatus.WITHDRAWN: (PropertyStatus.AVAILABLE,),
}
OPERATIONS_BY_CLOSED_STATUS = {
    PropertyStatus.SOLD: Operation.SALE,
    PropertyStatus.RENTED: Operation.RENT,
}


def is_status_compatible(status: PropertyStatus, operation: Operation) -> bool:
    return OPERATIONS_BY_CLOSED_STATUS.get(status, operation) == operation


def get_allowed_statuses(status: PropertyStatus, operation: Operation) -> list[PropertyStatus]:
    return [item for item in NEXT_STATUSES[status] if is_status_compatible(item, operation)]
