import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useSignIn } from "../../api/auth";
import AppText from "../../components/common/AppText";
import Button from "../../components/common/Button";
import Card from "../../components/common/Card";
import HeaderOverlap from "../../components/common/HeaderOverlap";
import Notice from "../../components/common/Notice";
import Screen from "../../components/common/Screen";
import ScrollContent from "../../components/common/ScrollContent";
import FormError from "../../components/forms/FormError";
import PasswordField from "../../components/forms/PasswordField";
import TextField from "../../components/forms/TextField";
import useSubmit from "../../components/forms/useSubmit";
import { useSessionSelector } from "../../stores/session";
import { colors, spacing } from "../../styles/theme";
import BrandHeader from "./BrandHeader";

export default function SignInScreen({ navigation }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const hasExpired = useSessionSelector((session) => session.hasExpired);
  const signIn = useSignIn();
  const form = useForm({ defaultValues: { email: "", password: "" } });
  const submitForm = useSubmit(form, ({ email, password }) =>
    signIn({ email: email.trim(), password }),
  );

  return (
    <Screen header={<View style={[styles.statusBar, { height: insets.top }]} />}>
      <ScrollContent contentStyle={styles.content}>
        <View style={styles.brand}>
          <BrandHeader />
        </View>
        <HeaderOverlap />
        <Card style={styles.card}>
          {hasExpired && <Notice message={t("auth.signIn.expired")} />}
          <TextField
            control={form.control}
            name="email"
            type="email"
            label={t("auth.email")}
            autoComplete="email"
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => form.setFocus("password")}
            required
          />
          <PasswordField
            control={form.control}
            name="password"
            label={t("auth.password")}
            returnKeyType="go"
            onSubmitEditing={submitForm}
            required
          />
          <Button
            variant="text"
            title={t("auth.forgotPassword.title")}
            onPress={() =>
              navigation.navigate("ForgotPassword", { email: form.getValues("email") })
            }
            style={styles.forgotPassword}
          />
          <FormError control={form.control} />
          <Button
            title={t("auth.signIn.submit")}
            isLoading={form.formState.isSubmitting}
            onPress={submitForm}
          />
        </Card>
        <View style={styles.alternatives}>
          <AppText centered variant="caption" color="secondaryText">
            {t("auth.signIn.firstTime")}
          </AppText>
          <Button
            variant="outline"
            title={t("auth.createAgency.title")}
            onPress={() => navigation.navigate("CreateAgency")}
          />
          <Button
            variant="text"
            title={t("auth.signIn.hasInviteCode")}
            onPress={() => navigation.navigate("JoinAgency")}
          />
        </View>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  statusBar: { backgroundColor: colors.header },
  content: { gap: 0, paddingTop: 0 },
  // HeaderOverlap extends upward for overscroll, and would cover the brand.
  brand: { zIndex: 1 },
  card: { gap: spacing.lg, padding: 20 },
  forgotPassword: { alignSelf: "flex-end", marginVertical: -spacing.md },
  alternatives: { gap: spacing.md, paddingTop: spacing.xl },
});
