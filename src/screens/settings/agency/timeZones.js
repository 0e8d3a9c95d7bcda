// One zone per distinct local time of the four countries, with the key of its translated name.
const NAME_KEYS_BY_TIME_ZONE = {
  "America/Argentina/Buenos_Aires": "argentina",
  "America/Montevideo": "uruguay",
  "America/Santiago": "continentalChile",
  "America/Punta_Arenas": "southernChile",
  "Pacific/Easter": "easterIsland",
  "America/Asuncion": "paraguay",
};

/** Also offers `currentTimeZone`, because the server accepts any IANA name. */
export function buildTimeZoneOptions(t, currentTimeZone) {
  const options = Object.entries(NAME_KEYS_BY_TIME_ZONE).map(([value, nameKey]) => ({
    value,
    label: t(`settings.timeZones.${nameKey}`),
  }));
  if (currentTimeZone in NAME_KEYS_BY_TIME_ZONE) return options;
  return [...options, { value: currentTimeZone, label: currentTimeZone }];
}
