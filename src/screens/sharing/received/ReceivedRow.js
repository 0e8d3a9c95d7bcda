import { memo } from "react";

import PropertyRow from "../../../components/records/PropertyRow";

function ReceivedRow({ property }) {
  return <PropertyRow property={property} note={property.agency.name} />;
}

export default memo(ReceivedRow);
