import tailwindcss from '@tailwindcss/vite';
import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

export default defineConfig({
  base: '/console/',
  plugins: [react(), tailwindcss()],
  build: {
    rolldownOptions: {
      output: {
        // These change far less often than the console, so browsers keep them cached across releases.
        codeSplitting: {
          groups: [
            { name: 'react', test: /node_modules[\\/](react|react-dom|react-router)[\\/]/ },
            { name: 'brazilian-utils', test: /node_modules[\\/]@brazilian-utils[\\/]/ },
          ],
        },
      },
    },
  },
  server: { proxy: { '/staff': process.env.API_URL ?? 'http://127.0.0.1:3000' } },
});
