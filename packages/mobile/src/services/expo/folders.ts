import { Directory, Paths, type File } from 'expo-file-system';

function folder(parent: Directory, name: string): Directory {
    const directory = new Directory(parent, name);
    if (!directory.exists) directory.create({ intermediates: true });
    return directory;
}

export function photoFolder(): Directory {
    return folder(Paths.document, 'photos');
}

export function sharedFolder(): Directory {
    return folder(Paths.cache, 'shared');
}

export function removeIfPresent(entry: File | Directory): void {
    if (entry.exists) entry.delete();
}
