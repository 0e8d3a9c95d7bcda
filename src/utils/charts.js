// A chart's point is `{key, label, value, text}`; `text` is the formatted value.

const MIN_COLUMN_HEIGHT = 2;

/** Returns the `y` and `height` of each column in a plot of `plotHeight`. Negatives hang below. */
export function layOutColumns(points, plotHeight) {
  const values = points.map((point) => point.value);
  const top = Math.max(0, ...values);
  const scale = plotHeight / (top - Math.min(0, ...values) || 1);
  const baseline = Math.max(top * scale, MIN_COLUMN_HEIGHT);
  return points.map((point) => {
    const height = Math.max(Math.abs(point.value) * scale, MIN_COLUMN_HEIGHT);
    const color =
      point.value < 0 ? "attention" : point.value === top && top > 0 ? "primary" : "primaryMuted";
    return { ...point, color, height, y: point.value < 0 ? top * scale : baseline - height };
  });
}

/** Returns each bar's `length` as a percentage of the longest. */
export function layOutBars(points) {
  const top = Math.max(...points.map((point) => point.value));
  return points.map((point) => ({
    ...point,
    color: point.value === top ? "primary" : "primaryMuted",
    length: top > 0 ? (point.value / top) * 100 : 0,
  }));
}
