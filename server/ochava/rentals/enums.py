from enum import StrEnum


class LeaseStatus(StrEnum):
    DRAFT = "draft"
    ACTIVE = "active"
    ENDED = "ended"


class AdjustmentMethod(StrEnum):
    NONE = "none"
    FIXED = "fixed"
    INDEX = "index"


class IndexFrequency(StrEnum):
    DAILY = "daily"
    MONTHLY = "monthly"


class ChargeKind(StrEnum):
    RENT = "rent"
    OPENING_DEBT = "openingDebt"
    PENALTY = "penalty"
    # An index difference that arrives when the lease has no rent left to bill.
    ADJUSTMENT = "adjustment"
    # A negative index difference returned to the tenant. Its amount and its payment are negative.
    REFUND = "refund"


class ChargeStatus(StrEnum):
    PENDING = "pending"
    PARTIAL = "partial"
    PAID = "paid"
    OVERDUE = "overdue"
    VOID = "void"


class ChargeLineKind(StrEnum):
    BUILDING_FEE = "buildingFee"
    OTHER = "other"


class PaymentMethod(StrEnum):
    TRANSFER = "transfer"
    CASH = "cash"
    OTHER = "other"


class SettlementStatus(StrEnum):
    DRAFT = "draft"
    ISSUED = "issued"
    PAID = "paid"
