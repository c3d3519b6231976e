// Serves the output of `npm run export:preview` on the loopback interface. Usage: tsx scripts/servePreview.ts <port>
import { createServer } from 'node:http';

import sirv from 'sirv';

const port = Number(process.argv[2]);

createServer(sirv('dist-preview', { single: true, etag: true })).listen(port, '127.0.0.1', () => {
    console.log(`Serving dist-preview at http://127.0.0.1:${port}`);
});
