import { useTranslation } from "react-i18next";

import { useMarkNewsRead, useNews } from "../../api/news";
import EmptyState from "../../components/common/EmptyState";
import PagedList from "../../components/common/PagedList";
import Screen from "../../components/common/Screen";
import useFormatters from "../../i18n/useFormatters";
import { useExitEffect } from "../../navigation/useExitEffect";
import NewsRow from "./NewsRow";

export default function NewsScreen({ navigation }) {
  const { t } = useTranslation();
  const { formatLongDate } = useFormatters();
  const query = useNews();
  const markNewsRead = useMarkNewsRead();
  const hasUnreadNews = query.items.some((entry) => entry.unread);

  // Marking on exit keeps the unread dots visible while the user reads. A failure needs no
  // message, since the entries only stay unread.
  useExitEffect(() => hasUnreadNews && markNewsRead().catch(() => {}));

  return (
    <Screen title={t("news.title")}>
      <PagedList
        query={query}
        getGroupTitle={(entry) => formatLongDate(entry.date)}
        renderItem={({ item }) => <NewsRow entry={item} showsClockTime />}
        emptyState={
          <EmptyState
            icon="notifications-outline"
            title={t("news.emptyTitle")}
            message={t("news.emptyMessage")}
            actionIcon="add"
            actionLabel={t("today.firstRun.action")}
            onAction={() => navigation.navigate("PropertyForm", {})}
          />
        }
      />
    </Screen>
  );
}
