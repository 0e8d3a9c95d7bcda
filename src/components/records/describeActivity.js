import { formatCallResult } from "../../utils/callResults";
import { joinParts } from "../../utils/text";

/** The side of an entry that the timeline of `subject` does not already name. */
export function getCounterpart({ clientName, propertyAddress }, subject) {
  return subject === "client" ? propertyAddress : clientName;
}

export function describeCall(entry, { t, subject }) {
  const { direction, result, notes } = entry.details;
  return {
    icon: "call-outline",
    title: t(`calls.titles.${direction}`),
    detail: joinParts([getCounterpart(entry, subject), formatCallResult(t, result), notes]),
    recordType: "call",
  };
}

export function describeVisit(entry, { t, subject }) {
  const { outcome, feedback } = entry.details;
  const name = getCounterpart(entry, subject);
  const titleKey = subject === "client" ? "agenda.timeline.visitTo" : "agenda.titles.visit";
  return {
    icon: "walk-outline",
    title: name ? t(titleKey, { name }) : t("agenda.types.visit"),
    detail: joinParts([outcome && t(`agenda.outcomes.${outcome}`), feedback]),
    recordType: "agendaItem",
  };
}

export function describeSheetDelivery(entry, { t, subject }) {
  return {
    icon: "paper-plane-outline",
    title: t(`sheets.channels.${entry.details.channel}`),
    detail: getCounterpart(entry, subject),
  };
}

/** It repeats the contact as typed, which may differ from the client's. */
export function describeInquiry(entry, { t, subject }) {
  const { name, phone, email, message } = entry.details;
  return {
    icon: "globe-outline",
    title: t("website.inquiry.timeline"),
    detail: joinParts([subject === "client" && entry.propertyAddress, message, name, phone, email]),
  };
}
