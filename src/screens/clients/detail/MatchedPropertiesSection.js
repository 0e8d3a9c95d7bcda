import { useTranslation } from "react-i18next";

import MatchesSection from "../../../components/records/MatchesSection";
import NoMatchesRow from "../../../components/records/NoMatchesRow";

export default function MatchedPropertiesSection({ client }) {
  const { t } = useTranslation();
  return (
    <MatchesSection
      scope={{ clientId: client.id }}
      enabled={client.interests.some(({ active }) => active)}
      title={t("clients.detail.matches")}
      seeAllLabel={t("clients.detail.seeAllMatches")}
      emptyRow={
        <NoMatchesRow
          isPending={client.isPending}
          title={t("clients.detail.noMatchesTitle")}
          message={t("clients.detail.noMatchesMessage")}
        />
      }
    />
  );
}
