import { useTranslation } from "react-i18next";

import { useCompactClient } from "../../../api/clients";
import Screen from "../../../components/common/Screen";
import ScrollContent from "../../../components/common/ScrollContent";
import PartialRecordNotice from "../../../components/records/PartialRecordNotice";
import OwnerSection from "./OwnerSection";
import SummaryCard from "./SummaryCard";

/** What the phone knows offline about a property that it has never loaded in full. */
export default function CompactPropertyDetail({ property, onRetry }) {
  const { t } = useTranslation();
  const owner = useCompactClient(property.ownerClientId);
  return (
    <Screen
      title={t("properties.detail.title")}
      subtitle={t("properties.reference", { number: property.referenceNumber })}
    >
      <ScrollContent overlap>
        <SummaryCard property={property} />
        <OwnerSection property={{ ...property, owner }} />
        <PartialRecordNotice onRetry={onRetry} />
      </ScrollContent>
    </Screen>
  );
}
