import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { getPendingResultAsync, launchImageLibraryAsync, type ImagePickerResult } from 'expo-image-picker';
import type { ImageSource } from '../types';

const LONGEST_SIDE = 1600;
const JPEG_QUALITY = 0.8;

function urisOf({ assets }: ImagePickerResult): string[] {
    return assets?.map(({ uri }) => uri) ?? [];
}

export const images: ImageSource = {
    pick: async (limit) =>
        urisOf(await launchImageLibraryAsync({ mediaTypes: 'images', allowsMultipleSelection: limit > 1, selectionLimit: limit })),
    async recover() {
        const pending = await getPendingResultAsync();
        return pending && 'assets' in pending ? urisOf(pending) : [];
    },
    async shrink(uri) {
        const context = ImageManipulator.manipulate(uri);
        // A decoded photo can take hundreds of megabytes, too much to leave to the garbage collector.
        const held: { release(): void }[] = [context];
        try {
            let image = await context.renderAsync();
            held.push(image);
            const { width, height } = image;
            if (Math.max(width, height) > LONGEST_SIDE) {
                image = await context.resize(width >= height ? { width: LONGEST_SIDE } : { height: LONGEST_SIDE }).renderAsync();
                held.push(image);
            }
            return (await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
        } finally {
            for (const resource of held) resource.release();
        }
    },
};
