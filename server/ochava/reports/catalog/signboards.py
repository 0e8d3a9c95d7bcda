from ochava.clients.models import Client, LeadSource
from ochava.core.permissions import Permission
from ochava.reports.datasets import clients, sign_moves, signboards
from ochava.reports.definitions import RangePreset, Report

MOVE_COUNTS = [sign_moves.COUNT, sign_moves.PLACEMENT_COUNT, sign_moves.REMOVAL_COUNT]

REPORTS = [
    Report(
        "signboards-by-status",
        signboards.DATASET,
        [signboards.COUNT],
        group_by=signboards.STATUS,
        default_range=RangePreset.ALL,
    ),
    Report(
        "signboards-by-size",
        signboards.DATASET,
        [signboards.COUNT, signboards.PLACED_COUNT, signboards.STORED_COUNT],
        group_by=signboards.SIZE,
        default_range=RangePreset.ALL,
    ),
    Report(
        "signboards-time-placed",
        signboards.PLACED,
        [signboards.CODE, signboards.DAYS_PLACED, signboards.PROPERTY, signboards.PLACEMENT.day],
        ascending=True,
        headline=signboards.AVERAGE_DAYS,
        default_range=RangePreset.ALL,
    ),
    Report(
        "signboards-on-sold-properties",
        signboards.PLACED,
        [signboards.CODE, signboards.DAYS_PLACED, signboards.PROPERTY, signboards.PROPERTY_STATUS],
        where=[signboards.IS_OFF_MARKET],
        ascending=True,
        default_range=RangePreset.ALL,
    ),
    Report(
        "signboards-by-zone",
        signboards.PLACED,
        [signboards.COUNT, signboards.AVERAGE_DAYS],
        group_by=signboards.ZONE,
        default_range=RangePreset.ALL,
    ),
    Report(
        "signboards-by-agent",
        signboards.PLACED,
        [signboards.COUNT, signboards.AVERAGE_DAYS],
        group_by=signboards.AGENT,
        default_range=RangePreset.ALL,
    ),
    Report(
        "signboards-unused",
        signboards.DATASET,
        [signboards.CODE, signboards.DAYS_UNUSED, signboards.SIZE],
        where=[signboards.IS_STORED],
        order_by=signboards.DAYS_UNUSED,
        default_range=RangePreset.ALL,
    ),
    Report(
        "signboards-to-replace",
        signboards.DATASET,
        [signboards.CODE, signboards.DAYS_UNUSED, signboards.STATUS, signboards.SIZE],
        where=[signboards.IS_UNUSABLE],
        default_range=RangePreset.ALL,
    ),
    Report(
        "signboards-moves",
        sign_moves.DATASET,
        [
            sign_moves.CODE,
            sign_moves.STATUS,
            sign_moves.ORIGIN,
            sign_moves.DESTINATION,
            sign_moves.MEMBER,
            sign_moves.DATE.day,
        ],
    ),
    Report(
        "signboards-moves-by-month", sign_moves.DATASET, MOVE_COUNTS, group_by=sign_moves.DATE.month
    ),
    Report(
        "signboards-finished-placements",
        sign_moves.DATASET,
        [sign_moves.CODE, sign_moves.DAYS_PLACED, sign_moves.ORIGIN, sign_moves.DATE.day],
        where=[sign_moves.IS_REMOVAL],
        headline=sign_moves.AVERAGE_DAYS,
    ),
    Report(
        "signboards-leads",
        clients.DATASET,
        [clients.COUNT, clients.CLOSED_COUNT],
        group_by=clients.DATE.month,
        where=[Client.lead_source == LeadSource.SIGNBOARD],
        permission=Permission.SALES,
    ),
]
