import { StyleSheet, View } from "react-native";

import { colors } from "../../styles/theme";

/** The default `inset` aligns the line with the text of a row that has an avatar or icon. */
export default function Divider({ inset = 72 }) {
  return <View style={[styles.divider, { marginLeft: inset }]} />;
}

const styles = StyleSheet.create({
  divider: { height: 1, backgroundColor: colors.divider },
});
