import { transformAsync } from '@babel/core';
import { createLogger, defineConfig } from 'vite';
import { DEV_PORTS } from '../environment.js';

const extensions = ['.web.js', '.mjs', '.js', '.jsx', '.json'];
// React Native libraries publish JSX in .js files.
const moduleTypes = { '.js': 'jsx' };

// Applies the Babel plugin that Metro applies, so Reanimated hooks need no dependency arrays.
const workletsPlugin = {
  name: 'worklets',
  transform: {
    filter: {
      id: { exclude: /node_modules/ },
      code: /from ['"]react-native-(reanimated|gesture-handler|keyboard-controller)['"]/,
    },
    handler: (code, filename) =>
      transformAsync(code, {
        filename,
        configFile: false,
        sourceMaps: true,
        parserOpts: { plugins: ['jsx'] },
        plugins: ['react-native-worklets/plugin'],
      }),
  },
};

// A browser tab gets the phone frame; the frame's iframe gets the app at the same path.
const phoneFramePlugin = {
  name: 'phone-frame',
  configureServer(server) {
    server.middlewares.use((request, _response, next) => {
      if (request.headers['sec-fetch-dest'] === 'document') {
        request.url = '/frame.html';
      }
      next();
    });
  },
};

function createProxy(prefix, port) {
  return {
    [`^${prefix}/`]: {
      target: `http://127.0.0.1:${port}`,
      ws: true,
      rewrite: url => url.slice(prefix.length),
    },
  };
}

/** A closing tab resets its WebSocket, which Vite's proxy would log as an error. */
function createPreviewLogger(logLevel) {
  const logger = createLogger(logLevel, { allowClearScreen: false });
  const logError = logger.error;
  logger.error = (message, options) => {
    const isClosedSocket =
      message.includes('ws proxy') &&
      ['ECONNRESET', 'EPIPE'].includes(options?.error?.code);
    if (!isClosedSocket) {
      logError(message, options);
    }
  };
  return logger;
}

export function createViteConfig(ports, logLevel = 'info') {
  return defineConfig({
    root: import.meta.dirname,
    logLevel,
    customLogger: createPreviewLogger(logLevel),
    plugins: [workletsPlugin, phoneFramePlugin],
    define: { global: 'globalThis', __DEV__: true },
    resolve: {
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
      extensions,
    },
    optimizeDeps: { rolldownOptions: { resolve: { extensions }, moduleTypes } },
    build: {
      minify: false,
      reportCompressedSize: false,
      rolldownOptions: { moduleTypes },
    },
    server: {
      host: 'localhost',
      port: ports.preview,
      strictPort: true,
      proxy: {
        ...createProxy('/api', ports.api),
        ...createProxy('/dev-inbox', ports.inbox),
      },
    },
    preview: { port: ports.preview },
  });
}

export default createViteConfig(DEV_PORTS);
