import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vite';
import { rnw } from 'vite-plugin-rnw';
import { createWorkletsPlugin } from './dev/preview/workletsPlugin.mjs';
import { createProxy } from './dev/proxy/createProxy.mjs';

const resolvePath = path => fileURLToPath(new URL(path, import.meta.url));

const workletsPlugin = createWorkletsPlugin(
  resolvePath('node_modules/.cache/worklets'),
);

/** vite-plugin-rnw defines `global` as `window`, which a Worker does not have. */
const globalPlugin = {
  name: 'global',
  config: () => ({ define: { global: 'globalThis' } }),
};

const proxyPlugin = {
  name: 'publisher-proxy',
  configureServer(server) {
    const proxy = createProxy({ allowedOrigins: [process.env.PUBLISHER_URL] });
    server.middlewares.use('/proxy', proxy);
  },
};

export default defineConfig({
  root: resolvePath('dev/preview'),
  cacheDir: resolvePath('node_modules/.vite'),
  clearScreen: false,
  plugins: [rnw(), globalPlugin, workletsPlugin, proxyPlugin],
  optimizeDeps: {
    exclude: ['@sqlite.org/sqlite-wasm'],
    // Dependency pre-bundling does not run the plugins above.
    rolldownOptions: { plugins: [workletsPlugin] },
  },
  // Only the end-to-end tests use a build, and they need readable stack traces.
  build: { minify: false, reportCompressedSize: false },
  worker: { format: 'es' },
  server: { host: '127.0.0.1', strictPort: true },
});
