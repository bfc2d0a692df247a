import { defineConfig, type Plugin } from 'vite';
import commonjs from 'vite-plugin-commonjs';
import { rnw } from 'vite-plugin-rnw';

/** Vite allows one process for each cache directory, so concurrent processes get their own. */
function separateCaches(): Plugin {
  return {
    name: 'separate-caches',
    config: ({ server }) => ({
      cacheDir: process.env.PREVIEW_CACHE_DIRECTORY ?? `../../node_modules/.vite/${server?.port}`,
    }),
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
    separateCaches(),
  ],
  build: { minify: false, chunkSizeWarningLimit: Infinity, reportCompressedSize: false },
});
