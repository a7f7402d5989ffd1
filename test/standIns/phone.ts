import { createHash } from 'node:crypto';
import type { Services } from '@downlane/mobile/src/services/types';
import { Disk } from './disk';
import { memorySqlite, type MemorySqlite } from './sqlite';

/** A phone in memory: the services to hand in, and what a test can see and arrange behind them. */
export interface Phone {
    services: Services;
    sqlite: MemorySqlite;
    disk: Disk;
    photos: Map<string, Buffer>;
    /** Temporary files by URI. */
    cache: Map<string, Buffer>;
    shared: { name: string; mimeType: string; text: string }[];
    /** What the next picker returns. */
    picks: { files: (string | Buffer)[]; day: string | null };
}

const BRIEF_URI = 'file:///cache/brief.pdf';

function md5(bytes: Buffer): string {
    return createHash('md5').update(bytes).digest('hex');
}

export async function memoryPhone({
    file,
    pieceBytes = 64 * 1024,
}: { file?: Uint8Array; pieceBytes?: number } = {}): Promise<Phone> {
    const disk = new Disk();
    const sqlite = await memorySqlite(disk, file);
    const [photos, cache] = [new Map<string, Buffer>(), new Map<string, Buffer>()];
    const shared: Phone['shared'] = [];
    const picks: Phone['picks'] = { files: [], day: null };

    const cached = (uri: string): Buffer => cache.get(uri) ?? Buffer.alloc(0);
    const store = (folder: Map<string, Buffer>, key: string, bytes: Buffer): string => {
        disk.write();
        folder.set(key, bytes);
        return key;
    };
    const takePicks = (): string[] =>
        picks.files.splice(0).map((content, index) => {
            cache.set(`picked:${index}`, Buffer.from(content));
            return `picked:${index}`;
        });

    const services: Services = {
        openDatabase: async () => sqlite,
        photos: {
            list: async () => [...photos.keys()],
            locate: async (name) => (photos.has(name) ? `file:///photos/${name}` : null),
            adopt: async (uri, name) => void store(photos, name, cached(uri)),
            async read(name) {
                const bytes = photos.get(name);
                return bytes ? { base64: bytes.toString('base64'), md5: md5(bytes) } : null;
            },
            async write(name, base64) {
                const bytes = Buffer.from(base64, 'base64');
                store(photos, name, bytes);
                return md5(bytes);
            },
            remove: async (name) => void photos.delete(name),
        },
        images: { pick: async () => takePicks(), recover: async () => [], shrink: async (uri) => uri },
        files: {
            sizeOf: async (uri) => cached(uri).length,
            async readInPieces(uri, onPiece) {
                const bytes = cached(uri);
                for (let start = 0; start < bytes.length; start += pieceBytes)
                    await onPiece(new Uint8Array(bytes.subarray(start, start + pieceBytes)));
            },
            async writeInPieces(name, produce) {
                const pieces: string[] = [];
                await produce(async (text) => {
                    disk.write();
                    pieces.push(text);
                });
                return store(cache, name, Buffer.from(pieces.join('')));
            },
            discard: async (uri) => void cache.delete(uri),
            clearShared: async () => {},
            clearAll: async () => cache.clear(),
        },
        pickDocument: async () => takePicks()[0] ?? null,
        printToFile: async (html) => store(cache, BRIEF_URI, Buffer.from(html)),
        share: async ({ uri, name, mimeType }) => void shared.push({ name, mimeType, text: cached(uri).toString() }),
        DayChooser: ({ onChange, renderField }) => renderField(() => onChange(picks.day)),
        applyTheme: () => {},
        tick: () => {},
        stayAwake: () => () => {},
    };
    return { services, sqlite, disk, photos, cache, shared, picks };
}
