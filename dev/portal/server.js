import { once } from 'node:events';
import { createServer } from 'node:http';
import { json as readJson } from 'node:stream/consumers';
import { LOOPBACK_HOST } from '../environment.js';
import { sendPage, sendText } from './html.js';
import { renderIndexPage } from './indexPage.js';
import { handlePortalRequest } from './portalRequest.js';
import { createPublication, readSavedPages } from './publications.js';
import { createSamplePublications } from './samples.js';
import { renderWebViewPage } from './webViewPage.js';

/**
 * Starts the stand-in for the 27 state portals. `port` 0 selects a free port, and `pagesDirectory` holds
 * saved pages to serve by their access key. An unknown key gets the "not found" page.
 */
export async function startPortalServer({ host = LOOPBACK_HOST, port = 0, pagesDirectory } = {}) {
  const listedPublications = [
    ...createSamplePublications(Date.now()),
    ...(pagesDirectory ? readSavedPages(pagesDirectory) : []),
  ];
  const publications = new Map(
    listedPublications.map((publication) => [publication.receipt.accessKey, publication]),
  );

  async function handleRequest(request, response) {
    const url = new URL(request.url, `http://${LOOPBACK_HOST}`);
    switch (`${request.method} ${url.pathname}`) {
      case 'GET /':
        return sendPage(response, await renderIndexPage(listedPublications));
      case 'GET /webview':
        return sendPage(response, renderWebViewPage(Object.fromEntries(url.searchParams)));
      case 'PUT /publications': {
        const publication = createPublication(await readJson(request));
        publications.set(publication.receipt.accessKey, publication);
        return response.writeHead(204).end();
      }
      default:
        return handlePortalRequest({ request, response, url, publications });
    }
  }

  const server = createServer((request, response) => {
    handleRequest(request, response).catch((error) => sendText(response, 400, error.message));
  });
  await once(server.listen(port, host), 'listening');
  return {
    origin: `http://${host === '0.0.0.0' ? LOOPBACK_HOST : host}:${server.address().port}`,
    async close() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
