import { colors } from "../styles/theme";
import { layOutBars, layOutColumns } from "../utils/charts";
import { html } from "./html";

const WIDTH = 680;
const PLOT_HEIGHT = 130;
const LABEL_HEIGHT = 20;
const MAX_COLUMN_WIDTH = 64;
const BAR_PITCH = 34;

function renderSvg(height, shapes) {
  return html`<svg viewBox="0 0 ${WIDTH} ${height}" width="100%" fill="${colors.secondaryText}">
    ${shapes}
  </svg>`;
}

function renderColumns(points) {
  const slotWidth = WIDTH / points.length;
  const width = Math.min(slotWidth * 0.78, MAX_COLUMN_WIDTH);
  const height = PLOT_HEIGHT + 2 * LABEL_HEIGHT;
  const shapes = layOutColumns(points, PLOT_HEIGHT).map((column, index) => {
    const center = (index + 0.5) * slotWidth;
    const y = LABEL_HEIGHT + column.y;
    return html`<g text-anchor="middle" font-size="${Math.min(12, slotWidth / 4.2)}">
      <rect
        x="${center - width / 2}"
        y="${y}"
        width="${width}"
        height="${column.height}"
        rx="4"
        fill="${colors[column.color]}"
      />
      <text x="${center}" y="${y - 5}">${column.value !== 0 && column.text}</text>
      <text x="${center}" y="${height - 4}">${column.label}</text>
    </g>`;
  });
  return renderSvg(height, shapes);
}

function renderBars(points) {
  const shapes = layOutBars(points).map(
    (bar, index) =>
      html`<g transform="translate(0 ${index * BAR_PITCH})" font-size="12">
        <text y="12" fill="${colors.text}">${bar.label}</text>
        <text x="${WIDTH}" y="12" text-anchor="end">${bar.text}</text>
        <rect y="17" width="${bar.length}%" height="10" rx="5" fill="${colors[bar.color]}" />
      </g>`,
  );
  return renderSvg(points.length * BAR_PITCH, shapes);
}

export function renderChart({ kind, points }) {
  return kind === "columns" ? renderColumns(points) : renderBars(points);
}
