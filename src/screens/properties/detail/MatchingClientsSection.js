import { useTranslation } from "react-i18next";

import MatchesSection from "../../../components/records/MatchesSection";
import NoMatchesRow from "../../../components/records/NoMatchesRow";

export default function MatchingClientsSection({ property }) {
  const { t } = useTranslation();
  return (
    <MatchesSection
      scope={{ propertyId: property.id }}
      enabled={property.status === "available"}
      title={t("properties.matches.clientsTitle")}
      seeAllLabel={t("properties.matches.seeAll")}
      emptyRow={
        <NoMatchesRow
          isPending={property.isPending}
          title={t("properties.matches.noneTitle")}
          message={t("properties.matches.noneMessage")}
        />
      }
    />
  );
}
