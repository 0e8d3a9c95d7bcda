import { propertySheetStyles } from "../styles/sheetDocumentStyles";
import { joinParts } from "../utils/text";
import { renderFacts } from "./facts";
import { html } from "./html";
import { renderDocument } from "./layout";

export const MAX_SHEET_PHOTO_COUNT = 5;

const FACT_LABEL_KEYS = {
  rooms: "properties.detail.rooms",
  bedroomCount: "properties.detail.bedrooms",
  bathroomCount: "sheets.document.bathrooms",
  coveredM2: "sheets.document.coveredM2",
  totalM2: "sheets.document.totalM2",
};

function renderPhotos([coverUri, ...otherUris]) {
  if (!coverUri) return null;
  const renderRow = (uris, className) =>
    html`<div class="photos ${className}">
      ${uris.map((uri) => html`<div><img src="${uri}" alt="" /></div>`)}
    </div>`;
  if (otherUris.length === 0) return renderRow([coverUri], "cover");
  if (otherUris.length === 1) return renderRow([coverUri, ...otherUris], "cover pair");
  return [renderRow([coverUri], "cover"), renderRow(otherUris, otherUris.length < 3 && "few")];
}

/**
 * The sheet that a client receives. It reads only public fields of `property`: never the owner
 * or `unitNumber`. `text` holds `t`, the formatters and the phrases of `usePropertyText`.
 */
export function renderPropertySheet({ property, photoUris, member, agency, apiUrl, text }) {
  const { t, formatMoney, formatNumber, formatNumericDate, getToday } = text;
  const { buildingFee, buildingFeeCurrency, description, referenceNumber } = property;
  const facts = Object.entries(FACT_LABEL_KEYS)
    .filter(([field]) => property[field])
    .map(([field, labelKey]) => ({
      value: formatNumber(property[field]),
      label: t(labelKey, { count: property[field] }),
    }));
  const price = property.price == null ? t("sheets.document.noPrice") : text.formatPrice(property);
  const buildingFeeText =
    buildingFee > 0 &&
    `${t("properties.fields.buildingFee")} ${formatMoney(buildingFee, buildingFeeCurrency)}`;

  return renderDocument({
    agency,
    apiUrl,
    title: text.formatAddress(property),
    subtitle: joinParts([
      text.formatTypeAndOperation(property),
      referenceNumber && t("properties.reference", { number: referenceNumber }),
    ]),
    styles: propertySheetStyles,
    body: html`${renderPhotos(photoUris)}
      <div class="price">
        <span class="figure">${price}</span>
        <span class="muted">${buildingFeeText}</span>
      </div>
      ${renderFacts(facts)}
      ${
        description &&
        html`<h2>${t("properties.fields.description")}</h2>
          <p class="multiline">${description}</p>`
      }
      <p class="contact">
        ${t("sheets.document.contact")} <strong>${member.name}</strong> ·
        ${joinParts([member.email, agency.phone])}
      </p>`,
    footer: t("sheets.document.footer", { date: formatNumericDate(getToday()) }),
  });
}
