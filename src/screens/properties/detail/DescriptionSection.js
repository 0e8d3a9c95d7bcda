import { useTranslation } from "react-i18next";

import AppText from "../../../components/common/AppText";
import Card from "../../../components/common/Card";
import Section from "../../../components/common/Section";

export default function DescriptionSection({ property }) {
  const { t } = useTranslation();
  if (!property.description) return null;
  return (
    <Section title={t("properties.fields.description")}>
      <Card>
        <AppText selectable>{property.description}</AppText>
      </Card>
    </Section>
  );
}
