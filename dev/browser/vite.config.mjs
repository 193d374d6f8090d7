import react from '@vitejs/plugin-react';
import {defineConfig} from 'vite';

// React Native libraries keep their browser code in `.web.*` files.
const extensions = ['.web', ''].flatMap(platform =>
  ['.mjs', '.js', '.ts', '.tsx', '.json'].map(type => platform + type),
);

export default defineConfig(({mode}) => ({
  root: import.meta.dirname,
  cacheDir: '../../.cache/vite',
  plugins: [react()],
  define: {global: 'globalThis', __DEV__: mode === 'development'},
  resolve: {alias: {'react-native': 'react-native-web'}, extensions},
  optimizeDeps: {
    // It finds its WebAssembly file beside its own module.
    exclude: ['@sqlite.org/sqlite-wasm'],
    rolldownOptions: {resolve: {extensions}},
  },
  worker: {format: 'es'},
  build: {
    chunkSizeWarningLimit: Infinity,
    reportCompressedSize: false,
    rolldownOptions: {checks: {bundlerTimings: false}},
  },
}));
