import { useHasPermission } from "../../../stores/session";
import { isOnMarket } from "../../../utils/properties";
import AdsSection from "../../advertising/AdsSection";
import AppraisalsSection from "../../appraisals/AppraisalsSection";
import DealsSection from "../../deals/DealsSection";
import SignboardsSection from "../../signboards/SignboardsSection";

/** What decides the price and the sale. It comes first on the screen. */
export function NegotiationSections({ property }) {
  if (!useHasPermission("sales")) return null;
  return (
    <>
      <DealsSection scope={{ propertyId: property.id }} canAdd={isOnMarket(property)} />
      {property.status === "appraisal" && <AppraisalsSection property={property} />}
    </>
  );
}

export function MarketingSections({ property }) {
  if (!useHasPermission("sales")) return null;
  return (
    <>
      {property.status !== "appraisal" && <AppraisalsSection property={property} />}
      <SignboardsSection property={property} />
      <AdsSection property={property} />
    </>
  );
}
