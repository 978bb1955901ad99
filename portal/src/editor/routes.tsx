import type { RouteObject } from 'react-router';

type Pages = typeof import('./pages');

/** The pages share one bundle, which pilgrims never download. */
function loadPage(name: keyof Pages): RouteObject['lazy'] {
  return { Component: async () => (await import('./pages'))[name] };
}

/** The children of /editor. */
export const EDITOR_ROUTES: RouteObject[] = [
  {
    lazy: loadPage('EditorLayout'),
    children: [
      { index: true, lazy: loadPage('OverviewPage') },
      { path: 'routes', lazy: loadPage('RouteListPage') },
      { path: 'routes/:id', lazy: loadPage('RouteEditPage') },
      { path: 'stages', lazy: loadPage('StageListPage') },
      { path: 'stages/:id', lazy: loadPage('StageEditPage') },
      { path: 'resources', lazy: loadPage('ResourceListPage') },
      { path: 'resources/new', lazy: loadPage('ResourceCreatePage') },
      { path: 'resources/:id', lazy: loadPage('ResourceEditPage') },
      { path: 'events', lazy: loadPage('EventListPage') },
      { path: 'events/new', lazy: loadPage('EventCreatePage') },
      { path: 'events/:id', lazy: loadPage('EventEditPage') },
      { path: 'offers', lazy: loadPage('OfferListPage') },
      { path: 'offers/new', lazy: loadPage('OfferCreatePage') },
      { path: 'offers/:id', lazy: loadPage('OfferEditPage') },
      { path: 'imports', lazy: loadPage('ImportListPage') },
      { path: 'imports/:id', lazy: loadPage('ImportJobPage') },
      { path: 'publish', lazy: loadPage('PublishPage') },
      { path: 'app-version', lazy: loadPage('AppVersionPage') },
      { path: 'feedback', lazy: loadPage('FeedbackPage') },
      { path: 'survey', lazy: loadPage('SurveyPage') },
    ],
  },
];
