// Expo inlines these at build time, and only when they are spelled out in full.
export const SUPABASE_URL: string = process.env.EXPO_PUBLIC_SUPABASE_URL?.trim() ?? "";
export const SUPABASE_KEY: string = process.env.EXPO_PUBLIC_SUPABASE_ANON_KEY?.trim() ?? "";

/** The names of the settings that this build lacks. */
export const missingSettings: string[] = [
  ...(/^https?:\/\/\S+$/.test(SUPABASE_URL) ? [] : ["EXPO_PUBLIC_SUPABASE_URL"]),
  ...(SUPABASE_KEY ? [] : ["EXPO_PUBLIC_SUPABASE_ANON_KEY"]),
];
