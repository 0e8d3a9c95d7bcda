from sqlalchemy import func

from ochava.properties.enums import PropertyStatus
from ochava.properties.models import Property

# What partners and the holder of a property link can see. The website omits reserved properties.
ON_MARKET_STATUSES = (PropertyStatus.AVAILABLE, PropertyStatus.RESERVED)
# The function call keeps the planner off the status index, which also holds private properties.
IS_ON_MARKET = func.coalesce(Property.status.in_(ON_MARKET_STATUSES), False)
