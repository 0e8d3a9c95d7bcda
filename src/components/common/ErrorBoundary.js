import { Component } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { colors, spacing } from "../../styles/theme";
import EmptyState from "./EmptyState";

function ErrorFallback({ onRetry }) {
  const { t } = useTranslation();
  return (
    <View style={styles.screen}>
      <EmptyState
        icon="alert-circle-outline"
        tone="error"
        title={t("navigation.crash.title")}
        message={t("navigation.crash.message")}
        actionLabel={t("navigation.crash.restart")}
        onAction={onRetry}
      />
    </View>
  );
}

/** Replaces `children` after a rendering error, and mounts them again on request. */
export default class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return <ErrorFallback onRetry={() => this.setState({ hasError: false })} />;
  }
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    justifyContent: "center",
    padding: spacing.lg,
    backgroundColor: colors.header,
  },
});
