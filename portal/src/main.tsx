import '@fontsource-variable/inter';
import '@fontsource/comfortaa/700.css';
import './styles/base.css';
import { QueryClientProvider } from '@tanstack/react-query';
import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';
import { I18nextProvider } from 'react-i18next';
import { RouterProvider } from 'react-router/dom';
import { queryClient } from './api/queryClient';
import { createI18n } from './i18n/createI18n';
import { router } from './router';
import { THEME_CSS } from './styles/theme';

createRoot(document.getElementById('root')!).render(
  <StrictMode>
    <style>{THEME_CSS}</style>
    <I18nextProvider i18n={createI18n()}>
      <QueryClientProvider client={queryClient}>
        <RouterProvider router={router} />
      </QueryClientProvider>
    </I18nextProvider>
  </StrictMode>,
);
