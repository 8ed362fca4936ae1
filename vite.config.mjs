import {defineConfig, transformWithOxc} from 'vite';
import {createPdfPlugin} from './dev/browser/pdfPlugin.mjs';
import {getPorts} from './scripts/ports.mjs';

const ports = getPorts();
const extensions = ['.web.js', '.mjs', '.js', '.json'];
// React Native code, including some packages, has JSX in .js files.
const moduleTypes = {'.js': 'jsx'};

const jsxPlugin = {
  name: 'jsx-in-js',
  enforce: 'pre',
  transform: (code, id) =>
    id.endsWith('.js') && !id.includes('node_modules')
      ? transformWithOxc(code, id, {lang: 'jsx'})
      : null,
};

export default defineConfig(({mode}) => ({
  root: 'dev/preview',
  publicDir: '../samples',
  plugins: [jsxPlugin, createPdfPlugin()],
  define: {
    global: 'globalThis',
    __DEV__: String(mode !== 'production'),
    'import.meta.env.API_URL': JSON.stringify(`http://127.0.0.1:${ports.api}`),
  },
  resolve: {alias: {'react-native': 'react-native-web'}, extensions},
  optimizeDeps: {
    include: ['react/jsx-runtime'],
    rolldownOptions: {resolve: {extensions}, moduleTypes},
  },
  server: {host: '127.0.0.1', port: ports.preview, strictPort: true},
  preview: {host: '127.0.0.1', port: ports.preview, strictPort: true},
  build: {
    outDir: '../../build/preview',
    emptyOutDir: true,
    chunkSizeWarningLimit: 4000,
    rolldownOptions: {moduleTypes, checks: {moduleLevelDirective: false}},
  },
}));
