import type { RouteObject } from 'react-router';

/** The children of /editor. */
export const EDITOR_ROUTES: RouteObject[] = [];
