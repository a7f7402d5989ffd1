import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import type { TransitFiles } from '../types';
import { removeIfPresent, sharedFolder } from './folders';

const PIECE_BYTES = 256 * 1024;
const LIBRARY_CACHES = ['ImagePicker', 'ImageManipulator', 'DocumentPicker', 'Print'];

/** File handles are synchronous, so the screen gets its turn between pieces. */
function breathe(): Promise<void> {
    return new Promise((resolve) => setTimeout(resolve));
}

export const files: TransitFiles = {
    sizeOf: async (uri) => new File(uri).size,
    async readInPieces(uri, onPiece) {
        const handle = new File(uri).open(FileMode.ReadOnly);
        try {
            for (let bytes = handle.readBytes(PIECE_BYTES); bytes.length > 0; bytes = handle.readBytes(PIECE_BYTES)) {
                await onPiece(bytes);
                await breathe();
            }
        } finally {
            handle.close();
        }
    },
    async writeInPieces(name, produce) {
        const [partial, whole] = [new File(sharedFolder(), `${name}.part`), new File(sharedFolder(), name)];
        partial.create({ overwrite: true });
        // Through a handle, which reports a full disk as an error. On iOS, `write` with `append` does not.
        const handle = partial.open(FileMode.Append);
        try {
            await produce(async (text) => handle.writeBytes(new TextEncoder().encode(text))).finally(() => handle.close());
        } catch (error) {
            removeIfPresent(partial);
            throw error;
        }
        await partial.move(whole, { overwrite: true });
        return whole.uri;
    },
    discard: async (uri) => removeIfPresent(new File(uri)),
    clearShared: async () => sharedFolder().delete(),
    async clearAll() {
        await files.clearShared();
        for (const name of LIBRARY_CACHES) removeIfPresent(new Directory(Paths.cache, name));
        await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
    },
};
