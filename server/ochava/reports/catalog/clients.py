from dataclasses import replace

from ochava.reports.datasets import (
    client_funnel,
    clients,
    interests,
    requests,
)
from ochava.reports.definitions import RangePreset, Report

LEADS = replace(clients.DATASET, where=[clients.IS_LEAD])
CONVERSION = [clients.CONVERSION, clients.COUNT, clients.CLOSED_COUNT, clients.LOST_COUNT]
REQUEST_COUNTS = [requests.COUNT, requests.PURCHASE_COUNT, requests.RENT_COUNT]

REPORTS = [
    Report(
        "clients-by-stage",
        LEADS,
        [clients.COUNT],
        group_by=clients.STAGE,
        default_range=RangePreset.ALL,
    ),
    Report("clients-by-source", clients.DATASET, [clients.COUNT], group_by=clients.SOURCE),
    Report(
        "clients-by-agent",
        LEADS,
        [clients.COUNT],
        group_by=clients.AGENT,
        where=[clients.IS_OPEN],
        default_range=RangePreset.ALL,
    ),
    Report("clients-by-month", clients.DATASET, [clients.COUNT], group_by=clients.DATE.month),
    Report(
        "clients-not-contacted",
        LEADS,
        [clients.NAME, clients.DAYS_SINCE_CALL, clients.STAGE, clients.PHONE, clients.AGENT],
        where=[clients.IS_OPEN, clients.HAS_NO_RECENT_CONTACT],
        ascending=True,
        default_range=RangePreset.ALL,
    ),
    Report(
        "clients-conversion-by-stage",
        client_funnel.DATASET,
        [client_funnel.COUNT, client_funnel.CLOSING_RATE],
        group_by=client_funnel.STAGE,
        headline=client_funnel.CONVERSION,
    ),
    Report("clients-conversion-by-source", LEADS, CONVERSION, group_by=clients.SOURCE),
    Report("clients-conversion-by-agent", LEADS, CONVERSION, group_by=clients.AGENT),
    Report(
        "clients-lost",
        clients.DATASET,
        [clients.NAME, clients.SOURCE, clients.PHONE, clients.AGENT, clients.DATE.day],
        where=[clients.IS_LOST],
    ),
    Report(
        "clients-without-interest",
        LEADS,
        [clients.NAME, clients.STAGE, clients.PHONE, clients.AGENT],
        where=[clients.IS_OPEN, clients.HAS_NO_INTEREST],
        default_range=RangePreset.ALL,
    ),
    Report(
        "clients-demand-without-stock",
        interests.DATASET,
        [interests.CLIENT, interests.BUDGET, interests.OPERATION, interests.ZONES],
        where=[interests.IS_UNMATCHED],
        default_range=RangePreset.ALL,
    ),
    Report(
        "clients-demand-by-zone",
        requests.DATASET,
        REQUEST_COUNTS,
        group_by=requests.ZONE,
        where=[requests.IS_ZONE],
        default_range=RangePreset.ALL,
    ),
    Report(
        "clients-demand-by-type",
        requests.DATASET,
        REQUEST_COUNTS,
        group_by=requests.TYPE,
        where=[requests.IS_TYPE],
        default_range=RangePreset.ALL,
    ),
    Report(
        "clients-demand-by-month",
        interests.DATASET,
        [interests.COUNT, interests.PURCHASE_COUNT, interests.RENT_COUNT],
        group_by=interests.DATE.month,
    ),
    Report(
        "clients-budgets",
        interests.DATASET,
        [interests.AVERAGE_BUDGET, interests.COUNT],
        group_by=interests.OPERATION,
        where=[interests.HAS_BUDGET],
        headline=interests.COUNT,
        default_range=RangePreset.ALL,
    ),
]
