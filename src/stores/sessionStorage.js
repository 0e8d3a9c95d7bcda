const CREDENTIALS_KEY = "credentials";
const PROFILE_KEY = "profile";

/** Converts the response of /auth/login, /auth/register or /auth/refresh. */
export function parseSession({ accessToken, refreshToken, member, agency }) {
  return { member, agency, credentials: { memberId: member.id, accessToken, refreshToken } };
}

/** Tokens go to the keychain. The profile does not, because the keychain limits value sizes. */
export function createSessionStorage({ storage, secureStorage }) {
  async function load() {
    const credentials = JSON.parse(await secureStorage.getItem(CREDENTIALS_KEY));
    const profile = JSON.parse(await storage.getItem(PROFILE_KEY));
    // The iOS keychain outlives an uninstall, so credentials alone are not a session.
    if (!credentials || credentials.memberId !== profile?.member.id) return null;
    return { ...profile, credentials };
  }

  // On a full device the session continues in memory, and a restart asks for the password.
  async function save({ member, agency, credentials }) {
    await Promise.allSettled([
      secureStorage.setItem(CREDENTIALS_KEY, JSON.stringify(credentials)),
      storage.setItem(PROFILE_KEY, JSON.stringify({ member, agency })),
    ]);
  }

  async function clear() {
    await Promise.all([secureStorage.removeItem(CREDENTIALS_KEY), storage.removeItem(PROFILE_KEY)]);
  }

  return { load, save, clear };
}
