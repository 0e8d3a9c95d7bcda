import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { useImports } from "../../api/imports";
import Badge from "../../components/common/Badge";
import ExpandableRows from "../../components/common/ExpandableRows";
import ListRow from "../../components/common/ListRow";
import Section from "../../components/common/Section";
import useFormatters from "../../i18n/useFormatters";
import { joinParts } from "../../utils/text";
import { RESOURCE_ICONS } from "./importText";
import useRecordCountText from "./useRecordCountText";

const STATUS_TONES = { running: "attention", failed: "error" };

export default function ImportHistorySection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateTime } = useFormatters();
  const formatCount = useRecordCountText();
  const imports = useImports();

  function renderJob({ id, resourceType, fileName, importedCount, createdAt, status }) {
    const tone = STATUS_TONES[status];
    return (
      <ListRow
        key={id}
        hasChevron
        icon={RESOURCE_ICONS[resourceType]}
        title={fileName}
        titleAccessory={tone && <Badge tone={tone} label={t(`imports.status.${status}`)} />}
        subtitle={joinParts([formatCount(resourceType, importedCount), formatDateTime(createdAt)])}
        onPress={() => navigation.navigate("ImportResult", { importId: id })}
      />
    );
  }

  if (imports.items.length === 0 && !imports.isLoading && !imports.error) return null;
  return (
    <Section title={t("imports.start.history")}>
      <ExpandableRows query={imports} renderRow={renderJob} />
    </Section>
  );
}
