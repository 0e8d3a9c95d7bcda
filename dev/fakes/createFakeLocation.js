/** Set `result` to `{status: "denied"}` or `{status: "unavailable"}` for those states. */
export function createFakeLocation() {
  const location = {
    result: { status: "located", position: { lat: -34.5872, lng: -58.4318 }, accuracyMeters: 10 },
    getCurrentPosition: async () => location.result,
  };
  return location;
}
