import { createServer, type Server } from 'node:http';

import serveStatic from 'serve-handler';

/** Serves the output of `npm run export:web` and the exercise videos. */
export function createWebExportServer(): Server {
  return createServer((request, response) => {
    const directory = request.url?.startsWith('/videos/') ? 'media' : 'dev/dist';
    void serveStatic(request, response, { public: directory });
  });
}
