export const ROLES = ["agent", "rentals", "admin"];

/** Whether `member` is the only active admin among `members`. */
export function isLastAdmin(member, members) {
  const isOtherAdmin = ({ id, role, active }) => id !== member.id && role === "admin" && active;
  return member.role === "admin" && member.active && !members.some(isOtherAdmin);
}
