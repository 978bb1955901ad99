import react from '@vitejs/plugin-react';
import { defineConfig } from 'vitest/config';

export default defineConfig(({ command }) => {
  if (command === 'build' && !process.env.VITE_API_URL) {
    throw new Error('VITE_API_URL is not set; set it to the public address of the API');
  }
  return {
    root: import.meta.dirname,
    plugins: [react()],
    // Vite does not scan workers, and would reload the page on meeting their imports.
    optimizeDeps: { include: ['saxes', 'simplify-js'] },
    test: { environment: 'jsdom', include: ['test/**/*.test.{ts,tsx}'] },
  };
});
