export default function isIncomingRequest({ status, direction }) {
  return status === "pending" && direction === "incoming";
}
