import { useState } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { G, Rect, Text } from "react-native-svg";

import { colors, fonts } from "../../styles/theme";
import { layOutColumns } from "../../utils/charts";

const PLOT_HEIGHT = 116;
const LABEL_HEIGHT = 22;
const HEIGHT = PLOT_HEIGHT + 2 * LABEL_HEIGHT;
const FONT_SIZE = 12;
const CHARACTER_WIDTH = 7;
const MAX_COLUMN_WIDTH = 56;
const TEXT_PROPS = {
  fill: colors.secondaryText,
  fontFamily: fonts.medium,
  fontSize: FONT_SIZE,
  textAnchor: "middle",
};

function measureLongestText(texts) {
  return Math.max(...texts.map((text) => text.length)) * CHARACTER_WIDTH;
}

/** Columns along a scale, such as months. Where values do not all fit, only the largest shows. */
export default function ColumnChart({ points }) {
  const [width, setWidth] = useState(0);
  const slotWidth = width / points.length;
  const columnWidth = Math.min(slotWidth * 0.78, MAX_COLUMN_WIDTH);
  const valueWidth = measureLongestText(points.map((point) => point.text));
  const labelWidth = measureLongestText(points.map((point) => point.label));
  // A label at either end moves inwards by this much, towards its neighbour.
  const edgeOffset = Math.max((labelWidth - slotWidth) / 2, 0);
  const labelStep = Math.ceil((labelWidth + edgeOffset + 2) / slotWidth);
  const clampCenter = (x, textWidth) => Math.min(Math.max(x, textWidth / 2), width - textWidth / 2);
  const magnitudes = points.map((point) => Math.abs(point.value));
  const largestIndex = magnitudes.indexOf(Math.max(...magnitudes));

  return (
    <View
      accessible
      accessibilityRole="image"
      accessibilityLabel={points.map(({ label, text }) => `${label}: ${text}`).join("; ")}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={styles.chart}
    >
      {width > 0 && (
        <Svg width={width} height={HEIGHT}>
          {layOutColumns(points, PLOT_HEIGHT).map((column, index) => {
            const center = (index + 0.5) * slotWidth;
            const y = LABEL_HEIGHT + column.y;
            const hasValue = valueWidth <= slotWidth ? column.value !== 0 : index === largestIndex;
            return (
              <G key={column.key}>
                <Rect
                  x={center - columnWidth / 2}
                  y={y}
                  width={columnWidth}
                  height={column.height}
                  rx={Math.min(6, columnWidth / 4)}
                  fill={colors[column.color]}
                />
                {hasValue && (
                  <Text x={clampCenter(center, valueWidth)} y={y - 6} {...TEXT_PROPS}>
                    {column.text}
                  </Text>
                )}
                {(points.length - 1 - index) % labelStep === 0 && (
                  <Text x={clampCenter(center, labelWidth)} y={HEIGHT - 5} {...TEXT_PROPS}>
                    {column.label}
                  </Text>
                )}
              </G>
            );
          })}
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ chart: { height: HEIGHT } });
