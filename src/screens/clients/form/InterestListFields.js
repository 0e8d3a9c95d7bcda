import { useFieldArray } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import Button from "../../../components/common/Button";
import Card from "../../../components/common/Card";
import Section from "../../../components/common/Section";
import { useAgency } from "../../../stores/session";
import { spacing } from "../../../styles/theme";
import InterestFields from "./InterestFields";
import { buildNewInterest } from "./interestFormValues";

const MAX_INTEREST_COUNT = 20;

/** The interests that are created together with a new client. */
export default function InterestListFields({ form }) {
  const { t } = useTranslation();
  const agency = useAgency();
  const { fields, append, remove } = useFieldArray({ control: form.control, name: "interests" });

  return (
    <>
      {fields.map((field, index) => {
        const title = t("clients.interest.numberedTitle", { number: index + 1 });
        return (
          <Section
            key={field.id}
            title={title}
            actionLabel={t("common.clear")}
            actionAccessibilityLabel={t("common.remove", { name: title })}
            onAction={() => remove(index)}
          >
            <Card style={styles.card}>
              <InterestFields form={form} prefix={`interests.${index}.`} />
            </Card>
          </Section>
        );
      })}
      {fields.length < MAX_INTEREST_COUNT && (
        <Button
          variant="outline"
          icon="search-outline"
          title={t("clients.interest.add")}
          onPress={() =>
            append(buildNewInterest(agency, form.getValues("roles")), { shouldFocus: false })
          }
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
});
