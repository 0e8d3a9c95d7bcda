import { useTranslation } from "react-i18next";

import SectionTabs from "../../../components/common/SectionTabs";
import TimelineSection from "../../../components/records/TimelineSection";
import CallsSection from "../../calls/CallsSection";
import CostsSection from "../../costs/CostsSection";
import PropertyLinkSection from "../../website/PropertyLinkSection";
import DescriptionSection from "./DescriptionSection";
import FactsSection from "./FactsSection";
import LocationSection from "./LocationSection";
import OwnerSection from "./OwnerSection";
import { MarketingSections } from "./SalesSections";

export default function PropertyTabs({ property, value, onChange }) {
  const { t } = useTranslation();
  const contentByTab = {
    details: (
      <>
        <LocationSection property={property} />
        <OwnerSection property={property} />
        <DescriptionSection property={property} />
        <FactsSection property={property} />
        <PropertyLinkSection property={property} />
      </>
    ),
    activity: (
      <>
        <CallsSection propertyId={property.id} />
        <TimelineSection propertyId={property.id} />
      </>
    ),
    management: (
      <>
        <MarketingSections property={property} />
        <CostsSection property={property} />
      </>
    ),
  };
  const tabs = Object.entries(contentByTab).map(([name, content]) => ({
    value: name,
    label: t(`properties.detail.tabs.${name}`),
    content,
  }));

  return <SectionTabs tabs={tabs} value={value} onChange={onChange} />;
}
