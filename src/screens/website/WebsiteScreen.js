import { useTranslation } from "react-i18next";

import { useWebsite } from "../../api/website";
import AppText from "../../components/common/AppText";
import FigurePanel from "../../components/common/FigurePanel";
import QueryState from "../../components/common/QueryState";
import Screen from "../../components/common/Screen";
import ScrollContent from "../../components/common/ScrollContent";
import useFormatters from "../../i18n/useFormatters";
import CatalogSection from "./CatalogSection";
import EmbedSection from "./EmbedSection";
import KeySection from "./KeySection";

export default function WebsiteScreen() {
  const { t } = useTranslation();
  const { formatCount } = useFormatters();
  const query = useWebsite();

  return (
    <Screen title={t("website.title")}>
      <ScrollContent overlap onRefresh={query.refresh}>
        <QueryState query={query}>
          {({ publishedCount, catalogUrl, keyCreatedAt }) => (
            <>
              <FigurePanel
                label={t("website.published.label")}
                value={t("website.published.count", {
                  count: publishedCount,
                  total: formatCount(publishedCount),
                })}
              >
                <AppText variant="caption" color="secondaryText">
                  {t("website.published.note", { option: t("properties.fields.publishWeb") })}
                </AppText>
              </FigurePanel>
              <CatalogSection catalogUrl={catalogUrl} />
              {catalogUrl && <EmbedSection catalogUrl={catalogUrl} />}
              <KeySection keyCreatedAt={keyCreatedAt} />
            </>
          )}
        </QueryState>
      </ScrollContent>
    </Screen>
  );
}
