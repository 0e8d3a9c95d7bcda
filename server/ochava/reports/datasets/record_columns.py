"""The columns that list the records of a group, for the table of each dataset."""

from collections.abc import Sequence

from sqlalchemy import FromClause

from ochava.reports.datasets import (
    ads,
    agenda,
    appraisals,
    calls,
    charges,
    client_funnel,
    clients,
    costs,
    deals,
    expenses,
    interests,
    leases,
    ledger,
    payments,
    price_changes,
    properties,
    property_exits,
    requests,
    settlements,
    sign_moves,
    signboards,
)
from ochava.reports.fields import Field, Measure

RECORD_COLUMNS: dict[FromClause, Sequence[Field | Measure]] = {
    ads.DATASET.table: [ads.PROPERTY, ads.COST, ads.MEDIUM, ads.START.day],
    agenda.FOLLOW_UPS.table: [agenda.CONTACT, agenda.PROPERTY, agenda.OUTCOME, agenda.DATE.day],
    appraisals.DATASET.table: [appraisals.PROPERTY, appraisals.VALUE, appraisals.DATE.day],
    calls.DATASET.table: [
        calls.CONTACT,
        calls.DATE.day,
        calls.DATE.time,
        calls.DIRECTION,
        calls.RESULT,
    ],
    charges.DATASET.table: [
        charges.PROPERTY,
        charges.BALANCE,
        charges.TENANT,
        charges.BILLED,
        charges.DUE_DATE.day,
    ],
    client_funnel.DATASET.table: [client_funnel.CLIENT, client_funnel.CURRENT_STAGE],
    clients.DATASET.table: [clients.NAME, clients.STAGE, clients.PHONE, clients.AGENT],
    costs.DATASET.table: [costs.PROPERTY, costs.AMOUNT, costs.CONCEPT, costs.DATE.day],
    deals.DATASET.table: [deals.PROPERTY, deals.COMMISSION, deals.STAGE, deals.CLIENT, deals.PRICE],
    expenses.DATASET.table: [expenses.CATEGORY, expenses.AMOUNT, expenses.DATE.day, expenses.NOTE],
    interests.DATASET.table: [
        interests.CLIENT,
        interests.BUDGET,
        interests.OPERATION,
        interests.ZONES,
    ],
    leases.DATASET.table: [leases.PROPERTY, leases.CURRENT_RENT, leases.TENANT, leases.END.day],
    ledger.DATASET.table: [ledger.KIND, ledger.RESULT, ledger.DETAIL, ledger.DATE.day],
    payments.DATASET.table: [
        payments.PROPERTY,
        payments.AMOUNT,
        payments.TENANT,
        payments.RECEIPT,
        payments.DATE.day,
    ],
    price_changes.DATASET.table: [
        price_changes.PROPERTY,
        price_changes.CHANGE,
        price_changes.PRICE,
        price_changes.DATE.day,
    ],
    properties.DATASET.table: [
        properties.ADDRESS,
        properties.PRICE,
        properties.TYPE,
        properties.OPERATION,
        properties.STATUS,
    ],
    property_exits.DATASET.table: [
        property_exits.PROPERTY,
        property_exits.STATUS,
        property_exits.DATE.day,
    ],
    requests.DATASET.table: [requests.CLIENT, requests.OPERATION],
    settlements.DATASET.table: [
        settlements.PROPERTY,
        settlements.FEES,
        settlements.OWNER,
        settlements.COLLECTED,
        settlements.NET_PAYOUT,
    ],
    sign_moves.DATASET.table: [
        sign_moves.CODE,
        sign_moves.STATUS,
        sign_moves.ORIGIN,
        sign_moves.DESTINATION,
        sign_moves.DATE.day,
    ],
    signboards.DATASET.table: [
        signboards.CODE,
        signboards.STATUS,
        signboards.SIZE,
        signboards.PROPERTY,
    ],
}
