import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { StyleSheet, View } from "react-native";

import ListRow from "../../components/common/ListRow";
import useTextContext from "../../i18n/useTextContext";
import { canOpenRecord, useOpenRecord } from "../../navigation/useOpenRecord";
import { colors, radii } from "../../styles/theme";
import { joinParts } from "../../utils/text";
import { describeNewsEntry } from "./newsKinds";

/** Under a heading that names the day, `showsClockTime` replaces the relative time. */
function NewsRow({ entry, showsClockTime = false }) {
  const context = useTextContext();
  const { t } = context;
  const openRecord = useOpenRecord();
  const navigation = useNavigation();
  const description = describeNewsEntry(entry, context);
  const { icon, tone, title, detail, hidesTime, destination } = description;
  const formatTime = showsClockTime ? context.formatTime : context.formatRelativeTime;
  // Non-breaking spaces keep "hace 20 min" on one line.
  const time = formatTime(entry.date).replaceAll(" ", "\u00a0");
  const subtitle = joinParts([detail, !hidesTime && time]);

  function openEntry() {
    if (destination) navigation.navigate(...destination);
    else openRecord(entry.refType, entry.refId);
  }

  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={title}
      subtitle={subtitle}
      right={entry.unread && <View style={styles.unreadDot} />}
      accessibilityLabel={joinParts([title, subtitle, entry.unread && t("news.unread")], ", ")}
      onPress={destination || canOpenRecord(entry.refType) ? openEntry : undefined}
    />
  );
}

export default memo(NewsRow);

const styles = StyleSheet.create({
  unreadDot: { width: 8, height: 8, borderRadius: radii.round, backgroundColor: colors.attention },
});
