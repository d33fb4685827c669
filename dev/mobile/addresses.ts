// `npm run dev` sets both.
export const API_URL = process.env.EXPO_PUBLIC_API_URL ?? '';
export const TOOLS_URL = process.env.EXPO_PUBLIC_DEV_TOOLS_URL ?? '';
