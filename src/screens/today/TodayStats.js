import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import Card from "../../components/common/Card";
import StatRow from "../../components/common/StatRow";
import useFormatters from "../../i18n/useFormatters";
import { usePermittedItems } from "../../navigation/usePermittedItems";

// The server stops counting here.
const MAX_COUNT = 100;

/** `field` is a key of `counts`, labelled `today.stats.<field>`. `color` applies above zero. */
const STATS = [
  { field: "agendaCount", color: "text", route: "Agenda" },
  { field: "newMatchCount", color: "primary", route: "Matches" },
  { field: "overdueCount", color: "attentionText", route: "Overdue" },
];

export default function TodayStats({ counts }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatCount } = useFormatters();

  const stats = usePermittedItems(STATS).map(({ field, color, route }) => ({
    value: formatCount(counts[field], MAX_COUNT),
    label: t(`today.stats.${field}`, { count: counts[field] }),
    color: counts[field] > 0 ? color : "text",
    onPress: () => navigation.navigate(route, {}),
  }));

  return (
    <Card>
      <StatRow stats={stats} />
    </Card>
  );
}
