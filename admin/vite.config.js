import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

export default defineConfig({
  base: '/admin/',
  plugins: [react()],
  // Staff load the one bundle once per release, so it is not split.
  build: { chunkSizeWarningLimit: 1000 },
});
