import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import Badge from "../../../components/common/Badge";
import ListRow from "../../../components/common/ListRow";
import RowGroup from "../../../components/common/RowGroup";
import Section from "../../../components/common/Section";
import useInterestText from "../../../components/records/useInterestText";

export default function InterestsSection({ client }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatCriteria, formatTitle } = useInterestText();
  const hasInterests = client.interests.length > 0;
  const openForm = (interestId) =>
    navigation.navigate("InterestForm", { clientId: client.id, interestId });

  return (
    <Section
      title={t("clients.interest.sectionTitle")}
      actionLabel={t("common.add")}
      actionAccessibilityLabel={t("clients.interest.add")}
      onAction={hasInterests ? () => openForm() : undefined}
    >
      <RowGroup>
        {client.interests.map((interest) => (
          <ListRow
            key={interest.id}
            icon="search-outline"
            tone={interest.active ? "primary" : "neutral"}
            title={formatTitle(interest)}
            subtitle={formatCriteria(interest)}
            right={
              !interest.active && <Badge tone="neutral" label={t("clients.interest.paused")} />
            }
            isPending={interest.isPending}
            onPress={() => openForm(interest.id)}
          />
        ))}
        {!hasInterests && (
          <ListRow
            hasChevron
            icon="add"
            title={t("clients.interest.add")}
            subtitle={t("clients.interest.addHint")}
            onPress={() => openForm()}
          />
        )}
      </RowGroup>
    </Section>
  );
}
