import react from '@vitejs/plugin-react';
import path from 'node:path';
import {defineConfig} from 'vite';

const API_PORT = process.env.API_PORT ?? '8000';
const ROOT_DIRECTORY = path.join(import.meta.dirname, '../..');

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

// React Native libraries ship JSX in .js files.
const rolldownOptions = {
  moduleTypes: {'.js': 'jsx'},
  resolve: {extensions},
} as const;

export default defineConfig(({command, mode}) => ({
  clearScreen: false,
  // Tests run a build, compiled as for a device. In development, Babel would delay the first page.
  plugins: [
    react(
      command === 'build'
        ? {babel: {plugins: ['babel-plugin-react-compiler']}}
        : {},
    ),
  ],
  define: {global: 'globalThis', __DEV__: mode !== 'production'},
  resolve: {alias: {'react-native': 'react-native-web'}, extensions},
  optimizeDeps: {rolldownOptions},
  build: {
    rolldownOptions: {
      ...rolldownOptions,
      checks: {moduleLevelDirective: false, bundlerTimings: false},
    },
    outDir: path.join(ROOT_DIRECTORY, 'build/preview'),
    emptyOutDir: true,
    chunkSizeWarningLimit: 5_000,
    reportCompressedSize: false,
  },
  server: {
    host: '127.0.0.1',
    proxy: {
      '/api/': {
        target: `http://127.0.0.1:${API_PORT}`,
        rewrite: url => url.replace(/^\/api/, ''),
        ws: true,
      },
    },
  },
}));
