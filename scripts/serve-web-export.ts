import { createServer } from 'node:http';

import serveStatic from 'serve-handler';

// Serves the output of `npm run export:web` and the exercise videos on the loopback interface.
const port = Number(process.argv[2]);

createServer((request, response) => {
  const directory = request.url?.startsWith('/videos/') ? 'media' : 'dev/dist';
  void serveStatic(request, response, { public: directory });
}).listen(port, '127.0.0.1');
