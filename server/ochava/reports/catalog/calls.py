from ochava.agenda.models import AgendaItem
from ochava.reports.datasets import agenda, calls
from ochava.reports.definitions import RangePreset, Report

COUNTS = [calls.COUNT, calls.INCOMING_COUNT, calls.OUTGOING_COUNT]
VISIT_COUNTS = [agenda.VISIT_COUNT, agenda.INTEREST_RATE]
SIX_MONTHS = RangePreset.LAST_6_MONTHS

REPORTS = [
    Report(
        "calls-log",
        calls.DATASET,
        [
            calls.CONTACT,
            calls.DATE.day,
            calls.DATE.time,
            calls.DIRECTION,
            calls.RESULT,
            calls.PROPERTY,
            calls.AGENT,
        ],
        default_range=RangePreset.THIS_MONTH,
    ),
    Report("calls-by-month", calls.DATASET, COUNTS, group_by=calls.DATE.month),
    Report(
        "calls-by-result",
        calls.DATASET,
        [calls.COUNT],
        group_by=calls.RESULT,
        default_range=SIX_MONTHS,
    ),
    Report(
        "calls-by-hour", calls.DATASET, COUNTS, group_by=calls.DATE.hour, default_range=SIX_MONTHS
    ),
    Report(
        "calls-by-weekday",
        calls.DATASET,
        COUNTS,
        group_by=calls.DATE.weekday,
        default_range=SIX_MONTHS,
    ),
    Report("calls-by-agent", calls.DATASET, COUNTS, group_by=calls.AGENT, default_range=SIX_MONTHS),
    Report(
        "calls-by-property",
        calls.DATASET,
        [calls.COUNT],
        group_by=calls.PROPERTY,
        where=[calls.HAS_PROPERTY],
        default_range=SIX_MONTHS,
    ),
    Report(
        "calls-by-client",
        calls.DATASET,
        [calls.COUNT],
        group_by=calls.CLIENT,
        where=[calls.HAS_CLIENT],
        default_range=SIX_MONTHS,
    ),
    Report(
        "calls-unidentified",
        calls.DATASET,
        [calls.CONTACT, calls.DATE.day, calls.RESULT, calls.PROPERTY, calls.AGENT],
        where=[~calls.HAS_CLIENT],
        default_range=SIX_MONTHS,
    ),
    Report(
        "calls-overdue-follow-ups",
        agenda.FOLLOW_UPS,
        [agenda.CONTACT, agenda.DAYS_LATE, agenda.PROPERTY, agenda.AGENT, agenda.DATE.day],
        where=[agenda.IS_OPEN, agenda.IS_PAST],
        ascending=True,
        default_range=RangePreset.ALL,
    ),
    Report(
        "calls-upcoming-follow-ups",
        agenda.FOLLOW_UPS,
        [agenda.CONTACT, agenda.PROPERTY, agenda.AGENT, agenda.DATE.day],
        where=[agenda.IS_OPEN, ~agenda.IS_PAST],
        ascending=True,
        default_range=RangePreset.NEXT_30_DAYS,
    ),
    Report(
        "calls-follow-up-completion",
        agenda.FOLLOW_UPS,
        [agenda.COMPLETION, agenda.FOLLOW_UP_COUNT, agenda.OVERDUE_COUNT],
        group_by=agenda.AGENT,
        where=[agenda.IS_PAST],
    ),
    Report(
        "calls-visits-by-month", agenda.COMPLETED_VISITS, VISIT_COUNTS, group_by=agenda.DATE.month
    ),
    Report("calls-visits-by-agent", agenda.COMPLETED_VISITS, VISIT_COUNTS, group_by=agenda.AGENT),
    Report(
        "calls-visits-by-property",
        agenda.COMPLETED_VISITS,
        VISIT_COUNTS,
        group_by=agenda.PROPERTY,
        where=[AgendaItem.property_id.is_not(None)],
    ),
    Report(
        "calls-visits-by-outcome",
        agenda.COMPLETED_VISITS,
        [agenda.VISIT_COUNT],
        group_by=agenda.OUTCOME,
    ),
    Report(
        "calls-visit-feedback",
        agenda.COMPLETED_VISITS,
        [agenda.PROPERTY, agenda.OUTCOME, agenda.FEEDBACK, agenda.CLIENT, agenda.DATE.day],
        where=[AgendaItem.feedback.is_not(None)],
        default_range=SIX_MONTHS,
    ),
]
