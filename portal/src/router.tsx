import { createBrowserRouter, type RouteObject } from 'react-router';
import { AccountDeletedPage } from './account/AccountDeletedPage';
import { RequireAccount, RequireEditor } from './account/RequireAccount';
import { RequireSignedOut } from './account/RequireSignedOut';
import { SignInPage } from './account/SignInPage';
import { AppLayout } from './components/layout/AppLayout';
import { LoadingState } from './components/States';
import { EDITOR_ROUTES } from './editor/routes';
import { ErrorPage } from './pages/ErrorPage';
import { NotFoundPage } from './pages/NotFoundPage';

function createMailedCodeRoute(path: string, purpose: 'register' | 'reset'): RouteObject {
  return {
    path,
    async lazy() {
      const { MailedCodePage } = await import('./account/MailedCodePage');
      return { element: <MailedCodePage key={purpose} purpose={purpose} /> };
    },
  };
}

const SIGNED_OUT_ROUTES: RouteObject[] = [
  { path: 'sign-in', Component: SignInPage },
  createMailedCodeRoute('create-account', 'register'),
  createMailedCodeRoute('reset-password', 'reset'),
];

const importRouteBuilder = async () => (await import('./routes/RouteBuilderPage')).RouteBuilderPage;

const SIGNED_IN_ROUTES: RouteObject[] = [
  {
    path: 'routes',
    lazy: { Component: async () => (await import('./routes/SavedRoutesPage')).SavedRoutesPage },
  },
  { path: 'routes/new', lazy: { Component: importRouteBuilder } },
  { path: 'routes/:id', lazy: { Component: importRouteBuilder } },
  { path: 'book', lazy: { Component: async () => (await import('./book/BookPage')).BookPage } },
  {
    path: 'account',
    lazy: { Component: async () => (await import('./account/AccountPage')).AccountPage },
  },
  { path: 'editor', Component: RequireEditor, children: EDITOR_ROUTES },
];

export const router = createBrowserRouter([
  {
    Component: AppLayout,
    children: [
      {
        ErrorBoundary: ErrorPage,
        HydrateFallback: LoadingState,
        children: [
          {
            index: true,
            lazy: { Component: async () => (await import('./pages/HomePage')).HomePage },
          },
          { Component: RequireSignedOut, children: SIGNED_OUT_ROUTES },
          { Component: RequireAccount, children: SIGNED_IN_ROUTES },
          { path: 'account-deleted', Component: AccountDeletedPage },
          { path: '*', Component: NotFoundPage },
        ],
      },
    ],
  },
]);
