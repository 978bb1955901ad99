export const API_URL =
  (import.meta.env.VITE_API_URL as string | undefined) ?? 'http://127.0.0.1:8000';
export const PORTAL_URL =
  (import.meta.env.VITE_PORTAL_URL as string | undefined) ?? 'http://127.0.0.1:5174';
export const IS_STAND_IN_API = import.meta.env.VITE_IS_STAND_IN_API === 'true';
