import { StyleSheet, View } from "react-native";

import { colors, radii } from "../../styles/theme";
import { getInitials } from "../../utils/text";
import AppText from "./AppText";

export default function Avatar({ name, isOwn = false, size = 44 }) {
  const backgroundColor = isOwn ? colors.ownAvatar : colors.avatar;
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size, backgroundColor }]}>
      <AppText
        bold
        variant={size > 56 ? "heading" : "body"}
        color="inverseText"
        allowFontScaling={false}
      >
        {getInitials(name)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: "center", justifyContent: "center", borderRadius: radii.round },
});
