import { defineConfig, type Plugin } from 'vite';
import commonjs from 'vite-plugin-commonjs';
import { rnw } from 'vite-plugin-rnw';

/** Servers that share a dependency cache invalidate each other's modules. */
function separateCacheByPort(): Plugin {
  return {
    name: 'separate-cache-by-port',
    config: ({ server }) => ({ cacheDir: `../../node_modules/.vite/${server?.port}` }),
  };
}

export default defineConfig({
  root: import.meta.dirname,
  server: { host: '127.0.0.1', port: 5173, strictPort: true },
  plugins: [
    rnw({
      babel: id => ({
        plugins: id.includes('/node_modules/') ? [] : ['react-native-worklets/plugin'],
      }),
    }),
    // react-native-dropdownalert loads its images with `require`.
    commonjs({ filter: id => id.includes('/react-native-dropdownalert/') || undefined }),
    separateCacheByPort(),
  ],
  build: { minify: false, chunkSizeWarningLimit: Infinity, reportCompressedSize: false },
});
