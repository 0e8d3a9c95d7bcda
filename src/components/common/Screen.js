import { KeyboardAvoidingView, StyleSheet, View } from "react-native";

import { colors, sizes, spacing } from "../../styles/theme";
import OfflineBanner from "../records/OfflineBanner";
import { ContentInsetContext } from "./ContentInsetContext";
import ScreenHeader from "./ScreenHeader";
import useBottomInset from "./useBottomInset";

/**
 * The frame of every screen; its child is a ScrollContent or a PagedList. The remaining props go
 * to ScreenHeader. `header` replaces the header, and null omits it. `floatingHeader` is one that
 * overlays the content; the offline banner then moves to the bottom.
 */
export default function Screen({
  header,
  floatingHeader,
  actionBar,
  floatingButton,
  children,
  ...headerProps
}) {
  const bottomInset = useBottomInset();
  const contentInset =
    spacing.xl +
    (actionBar ? 0 : bottomInset) +
    (floatingButton ? sizes.floatingButton + spacing.sm : 0);

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      {floatingHeader ?? (header === undefined ? <ScreenHeader {...headerProps} /> : header)}
      {!floatingHeader && <OfflineBanner />}
      <View style={styles.body}>
        <ContentInsetContext.Provider value={contentInset}>{children}</ContentInsetContext.Provider>
        {floatingButton}
      </View>
      {floatingHeader && <OfflineBanner />}
      {actionBar}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  body: { flex: 1 },
});
