import path from 'node:path';
import type { InlineConfig } from 'vite';
import { ROOT_DIRECTORY } from '../../backend/paths';

const PREVIEW_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/preview');

// ".web.js" selects the libraries' own browser builds. ".web.ts" and ".web.tsx"
// are absent, so that no file of the app can be swapped.
const extensions = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];
// react-native-actions-sheet ships JSX in .js files.
const moduleTypes = { '.js': 'jsx' } as const;

export async function createViteConfig(): Promise<InlineConfig> {
  const { default: createReactPlugin } = await import('@vitejs/plugin-react');
  return {
    configFile: false,
    root: PREVIEW_DIRECTORY,
    cacheDir: path.join(ROOT_DIRECTORY, 'node_modules/.vite'),
    appType: 'mpa',
    mode: 'development',
    logLevel: 'warn',
    clearScreen: false,
    plugins: [createReactPlugin()],
    define: {
      global: 'globalThis',
      __DEV__: 'true',
    },
    resolve: {
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
      extensions,
    },
    optimizeDeps: { rolldownOptions: { resolve: { extensions }, moduleTypes } },
    build: {
      minify: false,
      chunkSizeWarningLimit: Infinity,
      reportCompressedSize: false,
      rolldownOptions: {
        input: ['index.html', 'phone.html'].map(name =>
          path.join(PREVIEW_DIRECTORY, name),
        ),
        moduleTypes,
      },
    },
  };
}
