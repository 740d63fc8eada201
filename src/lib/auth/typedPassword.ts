/** The password typed before an e-mailed code. It lives in memory only, until the sign-in. */
export const typedPassword: { current: string | null } = { current: null };
