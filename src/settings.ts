// Expo inlines these at build time, which works only with each name spelled out.
const url = process.env.EXPO_PUBLIC_SUPABASE_URL?.trim();
const key = process.env.EXPO_PUBLIC_SUPABASE_PUBLISHABLE_KEY?.trim();

export const REQUIRED_SETTINGS = [
  'EXPO_PUBLIC_SUPABASE_URL',
  'EXPO_PUBLIC_SUPABASE_PUBLISHABLE_KEY',
];

export const settings = {
  supabase: url?.startsWith('http') && key ? { url, key } : null,
  appUrl: process.env.EXPO_PUBLIC_APP_URL?.trim() || null,
  mapStyleUrl: process.env.EXPO_PUBLIC_MAP_STYLE_URL?.trim() || null,
};
