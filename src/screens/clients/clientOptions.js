import { joinParts } from "../../utils/text";

const PIPELINE_STAGES = ["new", "contacted", "visiting", "negotiating", "closed"];

export const CLIENT_STAGES = [...PIPELINE_STAGES, "lost"];
export const CLIENT_ROLES = ["buyer", "tenant", "owner"];
export const LEAD_SOURCES = [
  "website",
  "portal",
  "signboard",
  "referral",
  "social",
  "walkIn",
  "phone",
  "other",
];

/** Returns the share of the pipeline that `stage` completes; 0 for a lost client. */
export function getStageProgress(stage) {
  return (PIPELINE_STAGES.indexOf(stage) + 1) / PIPELINE_STAGES.length;
}

export function formatRoles(t, roles) {
  return joinParts(roles.map((role) => t(`clients.roles.${role}`)));
}
