import {once} from 'node:events';
import http from 'node:http';
import express from 'express';
import {build, createServer, preview} from 'vite';
import {PREVIEW_BASE_PATH, TOOLS_PATH} from '../paths.js';
import {createPdfPrinter} from './pdfPrinter.js';
import {createViteConfig} from './viteConfig.js';

const HOST = '127.0.0.1';
const API_PATH_PATTERN = `^(?!${PREVIEW_BASE_PATH})`;

/** Gives the socket's handshake the Bearer header that a phone sends. */
function moveTokenToHeader(request) {
  const url = new URL(request.url, `http://${HOST}`);
  if (request.headers.upgrade && url.searchParams.has('token')) {
    request.headers.authorization = `Bearer ${url.searchParams.get('token')}`;
    request.url = url.pathname;
  }
}

function createToolsPlugin({pdfPrinter, environment, onAccountingBehavior}) {
  let accountingBehavior = 'accept';
  const tools = express().use(express.json({limit: '20mb'}));
  tools.get('/environment', (request, response) => {
    response.json({...environment, accountingBehavior});
  });
  tools.put('/accounting-behavior', async (request, response) => {
    accountingBehavior = request.body.behavior;
    await onAccountingBehavior(accountingBehavior);
    response.sendStatus(204);
  });
  tools.post('/pdf', async (request, response) => {
    response.type('pdf').send(await pdfPrinter.printPdf(request.body.html));
  });

  const app = express().use(TOOLS_PATH, tools);
  app.get('/', (request, response) => response.redirect(PREVIEW_BASE_PATH));

  function mountTools(server) {
    server.middlewares.use(app);
  }
  return {
    name: 'preview-tools',
    configureServer: mountTools,
    configurePreviewServer: mountTools,
  };
}

/** With a server of its own, Vite would exit on SIGTERM before the API stops. */
async function serveSources(config, {port, proxy}) {
  const httpServer = http.createServer();
  const vite = await createServer({
    ...config,
    server: {
      proxy,
      middlewareMode: {server: httpServer},
      hmr: {server: httpServer},
    },
  });
  httpServer.on('request', vite.middlewares);
  await once(httpServer.listen(port, HOST), 'listening');
  return {
    httpServer,
    async close() {
      await vite.close();
      httpServer.close().closeAllConnections();
    },
  };
}

export async function buildPreview(buildDirectory) {
  await build(createViteConfig({isDevelopment: false, buildDirectory}));
}

/**
 * Serves the preview, and the API at `apiUrl` under the same origin. It serves
 * the result of buildPreview if `buildDirectory` is given, and otherwise the
 * sources, with hot reload. Phones keep their data under `storageId`.
 */
export async function startPreview({
  port = 0,
  apiUrl,
  buildDirectory,
  storageId,
  logins = [],
  onAccountingBehavior,
}) {
  const pdfPrinter = createPdfPrinter();
  const isDevelopment = !buildDirectory;
  const toolsPlugin = createToolsPlugin({
    pdfPrinter,
    environment: {storageId, logins},
    onAccountingBehavior,
  });
  const apiProxy = {target: apiUrl, ws: true, bypass: moveTokenToHeader};
  const config = createViteConfig({
    isDevelopment,
    buildDirectory,
    plugins: [toolsPlugin],
  });
  const proxy = apiUrl && {[API_PATH_PATTERN]: apiProxy};
  const server = isDevelopment
    ? await serveSources(config, {port, proxy})
    : await preview({
        ...config,
        // The proxy would log an error for each phone that a test closes.
        logLevel: 'silent',
        preview: {host: HOST, port, proxy},
      });

  return {
    url: `http://${HOST}:${server.httpServer.address().port}`,
    close: () => Promise.all([server.close(), pdfPrinter.close()]),
  };
}
