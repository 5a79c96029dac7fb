// Builds the browser preview, a tool for development and end-to-end tests.
import { defineConfig } from 'vite';

// Libraries ship browser variants as .web.* files.
const extensions = [
  '.web.tsx',
  '.web.ts',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];
// react-native-markdown-display ships JSX in .js files.
const moduleTypes = { '.js': 'jsx' };

export default defineConfig(({ mode }) => ({
  root: 'dev/preview',
  publicDir: '../../assets',
  define: {
    global: 'globalThis',
    __DEV__: JSON.stringify(mode !== 'production'),
  },
  oxc: { jsx: { runtime: 'automatic' } },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
  optimizeDeps: { rolldownOptions: { moduleTypes, resolve: { extensions } } },
  build: {
    outDir: '../../build/preview',
    emptyOutDir: true,
    minify: mode === 'production',
    rolldownOptions: { moduleTypes },
  },
  server: {
    host: '127.0.0.1',
    port: 5173,
    strictPort: true,
    proxy: {
      '/api': {
        target: `http://127.0.0.1:${process.env.API_PORT ?? 8000}`,
        rewrite: path => path.replace(/^\/api/, ''),
      },
    },
  },
}));
