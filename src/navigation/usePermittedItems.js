import { useSession } from "../stores/session";

/** Returns the `items` that have no `permission`, or one that the signed-in member holds. */
export function usePermittedItems(items) {
  const { member } = useSession();
  return items.filter(({ permission }) => !permission || member?.permissions.includes(permission));
}
