from sqlalchemy import func

from ochava.properties.enums import ON_MARKET_STATUSES
from ochava.properties.models import Property

# What partners and the holder of a property link can see. The website omits reserved properties.
# The function call keeps the planner off the status index, which also holds private properties.
IS_ON_MARKET = func.coalesce(Property.status.in_(ON_MARKET_STATUSES), False)
