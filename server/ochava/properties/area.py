from sqlalchemy import case

from ochava.properties.enums import PropertyType
from ochava.properties.models import Property

# The area by which a property is priced and compared. Land has no covered area.
AREA_M2 = case((Property.type == PropertyType.LAND, Property.total_m2), else_=Property.covered_m2)
