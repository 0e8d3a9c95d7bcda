"""One row per move of a signboard."""

from sqlalchemy import func, select
from sqlalchemy.orm import aliased

from ochava.core.permissions import Permission
from ochava.reports.datasets.lookups import define_member, select_related
from ochava.reports.dates import TimestampBasis
from ochava.reports.definitions import AGENCY_ID, Dataset, Filter
from ochava.reports.fields import (
    ColumnType,
    Field,
    define_average,
    define_choice,
    define_count,
    define_text,
)
from ochava.reports.local_time import count_days
from ochava.signboards.models import Signboard, SignboardStatus, SignMove

DATE = TimestampBasis("moveDate", SignMove.at)
COUNT = define_count("moves")
DATASET = Dataset(
    SignMove.__table__,
    Permission.SALES,
    DATE,
    COUNT,
    filters={Filter.AGENT: SignMove.member_id},
    record=("signboard", SignMove.signboard_id),
)

IS_PLACEMENT = SignMove.to_status == SignboardStatus.PLACED
IS_REMOVAL = SignMove.from_status == SignboardStatus.PLACED

earlier = aliased(SignMove)
previous_move_at = (
    select(earlier.at)
    .where(
        earlier.agency_id == AGENCY_ID,
        earlier.signboard_id == SignMove.signboard_id,
        earlier.row_id < SignMove.row_id,
    )
    .order_by(earlier.row_id.desc())
    .limit(1)
    .scalar_subquery()
)
days_placed = func.max(count_days(previous_move_at, SignMove.at), 0)

CODE = define_text("signboard", select_related(Signboard.code, SignMove.signboard_id))
STATUS = define_choice("signboardStatus", SignMove.to_status, SignboardStatus)
ORIGIN = define_text("removedFrom", SignMove.from_address)
DESTINATION = define_text("placedAt", SignMove.to_address)
MEMBER = define_member(SignMove.member_id)
DAYS_PLACED = Field("daysPlaced", ColumnType.DAYS, days_placed)

PLACEMENT_COUNT = define_count("placements", IS_PLACEMENT)
REMOVAL_COUNT = define_count("removals", IS_REMOVAL)
AVERAGE_DAYS = define_average("averageDaysPlaced", ColumnType.DAYS, days_placed)
