import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import Avatar from "../../components/common/Avatar";
import useFormatters from "../../i18n/useFormatters";
import { useSession } from "../../stores/session";
import { getFirstName, joinParts } from "../../utils/text";

/** Returns the header props of Screen. `today` is undefined while it loads. */
export function useTodayHeader(today) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { member, agency } = useSession();
  const { formatPattern, getToday } = useFormatters();

  return {
    title: t("today.greeting", { name: getFirstName(member.name) }),
    subtitle: joinParts([agency.name, formatPattern(getToday(), "EEEE d")]),
    headerLeft: <Avatar isOwn name={member.name} size={44} />,
    headerActions: [
      {
        icon: "calendar-outline",
        label: t("agenda.open"),
        onPress: () => navigation.navigate("Agenda"),
      },
      {
        icon: "notifications-outline",
        label: t("news.title"),
        badgeCount: today?.unreadNewsCount,
        onPress: () => navigation.navigate("News"),
      },
    ],
  };
}
