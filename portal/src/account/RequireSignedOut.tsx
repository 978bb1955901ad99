import type { ReactNode } from 'react';
import { Navigate, Outlet, useLocation } from 'react-router';
import { useCurrentUser } from './useCurrentUser';

/** Sends a user who has signed in to the page that asked for it. */
export function RequireSignedOut(): ReactNode {
  const user = useCurrentUser();
  const state = useLocation().state as { returnTo?: string } | null;
  if (!user) return <Outlet />;
  return (
    <Navigate to={state?.returnTo ?? (user.role === 'editor' ? '/editor' : '/routes')} replace />
  );
}
