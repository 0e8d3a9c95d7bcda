import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import ListRow from "../../components/common/ListRow";
import RowGroup from "../../components/common/RowGroup";
import Section from "../../components/common/Section";
import NewsRow from "../news/NewsRow";

export default function NewsSection({ today }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasNews = today.news.length > 0;

  if (!hasNews && !today.hasProperties) return null;

  return (
    <Section
      title={t("news.title")}
      actionLabel={t("today.seeAllNews")}
      onAction={hasNews ? () => navigation.navigate("News") : undefined}
    >
      <RowGroup>
        {today.news.map((entry) => (
          <NewsRow key={entry.id} entry={entry} />
        ))}
        {!hasNews && (
          <ListRow
            icon="notifications-outline"
            tone="neutral"
            title={t("news.emptyTitle")}
            subtitle={t("news.emptyMessage")}
          />
        )}
      </RowGroup>
    </Section>
  );
}
