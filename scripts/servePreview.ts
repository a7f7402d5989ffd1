import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import sirv from 'sirv';

/** Serves the preview build on a free port of localhost for as long as `work` takes. */
export async function servePreview(work: (port: number) => Promise<void>): Promise<void> {
    const server = createServer(sirv(path.join(__dirname, '../dev/dist'), { single: true, dev: true })).listen(0, 'localhost');
    await once(server, 'listening');
    await work((server.address() as AddressInfo).port).finally(() => server.close());
}
