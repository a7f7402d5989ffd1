import type { PhotoFolder } from '@downlane/mobile/src/services/types';
import { fromByteArray, toByteArray } from 'base64-js';
import SparkMD5 from 'spark-md5';

function folder(): Promise<Cache> {
    return caches.open('photos');
}

async function load(name: string): Promise<Response | undefined> {
    return (await folder()).match(`/${name}`);
}

async function save(name: string, image: BodyInit): Promise<void> {
    await (await folder()).put(`/${name}`, new Response(image, { headers: { 'Content-Type': 'image/jpeg' } }));
}

/** Photos are kept in the browser's cache storage. */
export const photos: PhotoFolder = {
    list: async () => (await (await folder()).keys()).map(({ url }) => new URL(url).pathname.slice(1)),
    async locate(name) {
        const stored = await load(name);
        return stored ? URL.createObjectURL(await stored.blob()) : null;
    },
    adopt: async (uri, name) => save(name, await (await fetch(uri)).blob()),
    async read(name) {
        const bytes = await (await load(name))?.bytes();
        return bytes ? { base64: fromByteArray(bytes), md5: SparkMD5.ArrayBuffer.hash(bytes.buffer) } : null;
    },
    async write(name, base64) {
        const bytes = new Uint8Array(toByteArray(base64));
        await save(name, bytes);
        return SparkMD5.ArrayBuffer.hash(bytes.buffer);
    },
    remove: async (name) => void (await (await folder()).delete(`/${name}`)),
};
