import { useTranslation } from "react-i18next";

import { useEmbedPhoto } from "../../api/embeddedPhotos";
import { showToast } from "../../components/modals/toast";
import usePropertyText from "../../components/records/usePropertyText";
import { MAX_SHEET_PHOTO_COUNT, renderPropertySheet } from "../../documents/propertySheet";
import useTextContext from "../../i18n/useTextContext";
import { useServices } from "../../services/ServicesContext";
import { useSession } from "../../stores/session";

/** The cover is printed large. Offline, whichever size of a photo is on the phone will do. */
function listPhotoUrls({ photos, coverThumbnailUrl }) {
  // A property that was only seen in a list has just its cover.
  if (photos.length === 0) return coverThumbnailUrl ? [[coverThumbnailUrl]] : [];
  return photos
    .slice(0, MAX_SHEET_PHOTO_COUNT)
    .map(({ url, thumbnailUrl }, index) =>
      index === 0 ? [url, thumbnailUrl] : [thumbnailUrl, url],
    );
}

/** The sheet of `property` as a printout, a PDF or the attachment of a draft. */
export default function useSheetDocument(property) {
  const { t } = useTranslation();
  const { apiUrl, mail, printing } = useServices();
  const { member, agency } = useSession();
  const embedPhoto = useEmbedPhoto();
  const text = { ...useTextContext(), ...usePropertyText() };

  async function renderFile() {
    const results = await Promise.all(listPhotoUrls(property).map(embedPhoto));
    const photoUris = results.filter(Boolean);
    if (photoUris.length < results.length) showToast(t("sheets.missingPhotos"), "pending");
    const html = renderPropertySheet({ property, photoUris, member, agency, apiUrl, text });
    return { html, name: `${t("sheets.fileName", { address: property.address })}.pdf` };
  }

  async function printSheet() {
    await printing.printHtml((await renderFile()).html);
    return true;
  }

  async function sharePdf() {
    await printing.sharePdf(await renderFile());
    return true;
  }

  /** Without a mail account, the share sheet still offers the other mail apps. */
  async function openDraft({ recipient, subject, message }) {
    if (!(await mail.isAvailable())) return sharePdf();
    const attachmentUri = await printing.createPdf(await renderFile());
    return mail.openDraft({ recipient, subject, body: message, attachmentUri });
  }

  return { printSheet, sharePdf, openDraft };
}
