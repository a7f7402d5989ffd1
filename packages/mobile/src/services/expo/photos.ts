import { File } from 'expo-file-system';
import type { PhotoFolder } from '../types';
import { photoFolder, removeIfPresent } from './folders';

function photoFile(name: string): File {
    return new File(photoFolder(), name);
}

function md5Of(file: File): string {
    const { md5 } = file;
    if (md5 === null) throw new Error('A photo could not be read');
    return md5;
}

export const photos: PhotoFolder = {
    list: async () =>
        photoFolder()
            .list()
            .map(({ name }) => name),
    async locate(name) {
        const file = photoFile(name);
        return file.exists ? file.uri : null;
    },
    adopt: async (uri, name) => new File(uri).move(photoFile(name), { overwrite: true }),
    async read(name) {
        const file = photoFile(name);
        return file.exists ? { base64: await file.base64(), md5: md5Of(file) } : null;
    },
    async write(name, base64) {
        const file = photoFile(name);
        file.create({ overwrite: true });
        file.write(base64, { encoding: 'base64' });
        return md5Of(file);
    },
    remove: async (name) => removeIfPresent(photoFile(name)),
};
