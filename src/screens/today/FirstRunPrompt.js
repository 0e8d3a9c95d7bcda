import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import EmptyState from "../../components/common/EmptyState";
import StreetIllustration from "./StreetIllustration";

export default function FirstRunPrompt() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      illustration={<StreetIllustration />}
      title={t("today.firstRun.title")}
      message={t("today.firstRun.message")}
      actionIcon="add"
      actionLabel={t("today.firstRun.action")}
      onAction={() => navigation.navigate("PropertyForm", {})}
    />
  );
}
