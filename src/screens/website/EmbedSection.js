import { useTranslation } from "react-i18next";

import AppText from "../../components/common/AppText";
import Button from "../../components/common/Button";
import Card from "../../components/common/Card";
import Section from "../../components/common/Section";
import TextPanel from "./TextPanel";
import useCopyText from "./useCopyText";

export default function EmbedSection({ catalogUrl }) {
  const { t } = useTranslation();
  const title = t("website.embed.frameTitle");
  const snippet = `<iframe src="${catalogUrl}" title="${title}" style="width:100%;height:90vh;border:0"></iframe>`;
  const copySnippet = useCopyText(snippet);

  return (
    <Section title={t("website.embed.title")}>
      <Card>
        <AppText color="secondaryText">{t("website.embed.note")}</AppText>
        <TextPanel text={snippet} />
        <Button
          variant="outline"
          icon="code-slash-outline"
          title={t("website.embed.copy")}
          onPress={copySnippet}
        />
      </Card>
    </Section>
  );
}
