import { defineConfig } from 'vite';

// The libraries' own browser files. The app has none.
const extensions = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];

export default defineConfig({
  root: 'dev/preview',
  appType: 'mpa',
  define: { global: 'globalThis' },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
  optimizeDeps: { rolldownOptions: { resolve: { extensions } } },
});
