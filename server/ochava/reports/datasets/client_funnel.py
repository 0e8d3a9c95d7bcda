"""One row per lead and stage that the lead has reached or passed."""

from dataclasses import replace

from sqlalchemy import and_, case, func, literal, select, union_all

from ochava.clients.models import Client, ClientStage, ClientStageChange
from ochava.core.permissions import Permission
from ochava.reports.datasets.clients import IS_CLOSED, IS_LEAD, IS_LOST
from ochava.reports.datasets.lookups import select_by_row_id
from ochava.reports.dates import TimestampBasis
from ochava.reports.definitions import AGENCY_ID, Dataset, Filter
from ochava.reports.fields import define_choice, define_count, define_rate, define_text

STAGES = [stage for stage in ClientStage if stage is not ClientStage.LOST]
RANKS = {stage: rank for rank, stage in enumerate(STAGES)}

furthest_past_rank = (
    select(func.max(case(RANKS, value=ClientStageChange.stage, else_=0)))
    .where(ClientStageChange.agency_id == AGENCY_ID, ClientStageChange.client_id == Client.id)
    .scalar_subquery()
)
# A lost lead counts up to the furthest stage of its history.
leads = (
    select(
        Client.row_id.label("client_row_id"),
        Client.agency_id,
        Client.created_at,
        Client.agent_id,
        case(
            (IS_LOST, func.coalesce(furthest_past_rank, 0)), else_=case(RANKS, value=Client.stage)
        ).label("rank"),
        IS_CLOSED.label("is_closed"),
    )
    .where(Client.agency_id == AGENCY_ID, IS_LEAD)
    .cte()
    # Otherwise SQLite computes each rank again for every stage.
    .prefix_with("MATERIALIZED")
)
stages = union_all(
    *(
        select(literal(stage.value).label("stage"), literal(rank).label("rank"))
        for stage, rank in RANKS.items()
    )
).subquery()
rows = (
    select(
        leads, stages.c.stage, (leads.c.client_row_id * len(STAGES) + stages.c.rank).label("row_id")
    )
    .join_from(leads, stages, stages.c.rank <= leads.c.rank)
    .subquery()
)

client_id = select_by_row_id(Client.id, rows.c.client_row_id)

COUNT = replace(define_count("clients"), has_total=False)
DATASET = Dataset(
    rows,
    Permission.RECORDS,
    TimestampBasis("registrationDate", rows.c.created_at),
    COUNT,
    filters={Filter.AGENT: rows.c.agent_id},
    record=("client", client_id),
)

CLIENT = define_text("client", select_by_row_id(Client.name, rows.c.client_row_id))
CURRENT_STAGE = define_choice(
    "clientStage", select_by_row_id(Client.stage, rows.c.client_row_id), ClientStage
)
STAGE = define_choice("clientStage", rows.c.stage, STAGES, is_ordinal=True)

CLOSING_RATE = replace(define_rate("closingRate", rows.c.is_closed), has_total=False)
IS_FIRST_STAGE = rows.c.stage == ClientStage.NEW
CONVERSION = define_rate("conversion", and_(IS_FIRST_STAGE, rows.c.is_closed), IS_FIRST_STAGE)
