import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import ActionBar from "../common/ActionBar";
import AppText from "../common/AppText";
import Button from "../common/Button";
import ProgressBar from "../common/ProgressBar";
import Screen from "../common/Screen";
import ScrollContent from "../common/ScrollContent";
import FormError from "./FormError";
import useConfirmDiscard from "./useConfirmDiscard";

const BACK_ACTION_TYPES = ["GO_BACK", "POP"];

/**
 * A form with a fixed action bar, which asks before unsaved changes are discarded. A form in steps
 * passes `step` (from 1), `stepCount` and `onPreviousStep`.
 */
export default function FormScreen({
  form,
  onSubmit,
  submitLabel,
  submitVariant,
  step,
  stepCount,
  onPreviousStep,
  children,
  ...screenProps
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  const hasPreviousStep = step > 1;

  usePreventRemove((isDirty || hasPreviousStep) && !isSubmitting, async ({ data }) => {
    if (hasPreviousStep && BACK_ACTION_TYPES.includes(data.action.type)) onPreviousStep();
    else if (await confirmDiscard()) navigation.dispatch(data.action);
  });

  return (
    <Screen
      headerRight={
        stepCount && (
          <AppText variant="caption" color="headerSecondaryText">
            {t("common.form.step", { step, stepCount })}
          </AppText>
        )
      }
      actionBar={
        <ActionBar>
          <Button
            variant="inverse"
            title={t(hasPreviousStep ? "common.previous" : "common.cancel")}
            disabled={isSubmitting}
            onPress={() => navigation.goBack()}
          />
          <Button
            variant={submitVariant}
            title={submitLabel ?? t("common.save")}
            isLoading={isSubmitting}
            onPress={onSubmit}
          />
        </ActionBar>
      }
      {...screenProps}
    >
      {stepCount && <ProgressBar progress={step / stepCount} style={styles.progress} />}
      <ScrollContent key={step}>{children}</ScrollContent>
      <FormError control={form.control} style={styles.error} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: { height: 4, borderRadius: 0 },
  error: { borderRadius: 0 },
});
