import { createWebExportServer } from './web-export-server';

// Usage: tsx scripts/serve-web-export.ts <port>
createWebExportServer().listen(Number(process.argv[2]), '127.0.0.1');
