import { StyleSheet, View } from "react-native";
import Svg, { Circle, G, Rect } from "react-native-svg";

import { streetColors } from "../../styles/streetColors";
import { radii } from "../../styles/theme";

const COLUMN_COUNT = 4;
const WINDOW_INDEXES = Array.from({ length: 16 }, (_, index) => index);
const LIT_WINDOW_INDEXES = [3, 4, 10];

function Window({ index }) {
  const left = 104 + (index % COLUMN_COUNT) * 28;
  const top = 10 + Math.floor(index / COLUMN_COUNT) * 32;
  const fill = LIT_WINDOW_INDEXES.includes(index) ? streetColors.litWindow : streetColors.window;
  return (
    <G>
      <Rect x={left} y={top} width={18} height={20} rx={2} fill={fill} />
      <Rect x={left - 3} y={top + 17} width={24} height={5} fill={streetColors.balcony} />
    </G>
  );
}

export default function StreetIllustration() {
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width="100%" height="100%" viewBox="0 0 310 140" preserveAspectRatio="xMidYMax slice">
        <Rect width={310} height={140} fill={streetColors.sky} />
        <Rect x={23} y={47} width={80} height={93} fill={streetColors.neighbor} />
        <Rect x={210} y={67} width={85} height={73} fill={streetColors.neighbor} />
        <Rect x={92} width={126} height={140} fill={streetColors.facade} />
        {WINDOW_INDEXES.map((index) => (
          <Window key={index} index={index} />
        ))}
        <Circle cx={65} cy={125} r={33} fill={streetColors.lightTree} />
        <Circle cx={250} cy={131} r={28} fill={streetColors.darkTree} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: "100%",
    aspectRatio: 310 / 140,
    borderRadius: radii.thumbnail,
    overflow: "hidden",
  },
});
