import { useRecordQuery } from "./core/useRecordQuery";
import { useOnlineWrite } from "./core/useWrite";

/** False until the server is known to have SMTP settings. */
export function useCanServerSendMail() {
  const { data } = useRecordQuery({ resource: "mailAvailability", url: "/mail/availability" });
  return data?.enabled ?? false;
}

export function useRetryMailMessage() {
  return useOnlineWrite(({ id }) => ({ method: "POST", url: `/mail/messages/${id}/retry` }));
}

export function useDismissMailMessage() {
  return useOnlineWrite(({ id }) => ({ method: "DELETE", url: `/mail/messages/${id}` }));
}
