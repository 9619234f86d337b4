import {fileURLToPath} from 'node:url';
import {defineConfig} from 'vite';
import {rnw} from 'vite-plugin-rnw';

const here = (path: string) => fileURLToPath(new URL(path, import.meta.url));

export default defineConfig({
  root: here('.'),
  plugins: [rnw()],
  logLevel: 'error',
  build: {
    outDir: here('../dist/preview'),
    emptyOutDir: true,
    reportCompressedSize: false,
    rolldownOptions: {
      input: {office: here('index.html'), app: here('app/index.html')},
    },
  },
});
