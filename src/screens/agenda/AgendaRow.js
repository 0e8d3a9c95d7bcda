import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import AppText from "../../components/common/AppText";
import ListRow from "../../components/common/ListRow";
import PendingMark from "../../components/common/PendingMark";
import useFormatters from "../../i18n/useFormatters";
import { useSession } from "../../stores/session";
import { sizes, spacing } from "../../styles/theme";
import { capitalizeText, getFirstName, joinParts } from "../../utils/text";
import DoneButton from "./DoneButton";
import useAgendaText from "./useAgendaText";

/** `actions` comes from `useAgendaActions`. `showsDate` is for lists that have no day headings. */
function AgendaRow({ item, actions, showsDate = false }) {
  const { t } = useTranslation();
  const { member } = useSession();
  const { formatDay, formatTime } = useFormatters();
  const { formatLocation, formatTitle } = useAgendaText();
  const title = formatTitle(item);
  const color = item.done ? "secondaryText" : "text";

  return (
    <ListRow
      left={
        <View style={styles.time}>
          <AppText bold tabular color={color}>
            {formatTime(item.start)}
          </AppText>
        </View>
      }
      title={title}
      titleColor={color}
      subtitle={joinParts([
        showsDate && capitalizeText(formatDay(item.start)),
        item.done && item.outcome && t(`agenda.outcomes.${item.outcome}`),
        formatLocation(item),
        item.memberId !== member?.id && getFirstName(item.memberName ?? ""),
      ])}
      onPress={() => actions.openItem(item)}
      action={
        <DoneButton title={title} isDone={item.done} onPress={() => actions.toggleDone(item)} />
      }
    >
      {item.isPending && (
        <View style={styles.pending}>
          <PendingMark />
        </View>
      )}
    </ListRow>
  );
}

export default memo(AgendaRow);

const styles = StyleSheet.create({
  time: { minWidth: sizes.touchTarget },
  pending: { alignItems: "flex-start", marginTop: spacing.xs },
});
