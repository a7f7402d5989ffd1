import { existsSync } from 'node:fs';
import path from 'node:path';

export const PHONE = { width: 390, height: 844 };

function findChromium(): string {
    const folders = process.env.PATH?.split(path.delimiter) ?? [];
    const candidates = ['chromium', 'chromium-browser', 'google-chrome'].flatMap((name) =>
        folders.map((folder) => path.join(folder, name))
    );
    const found = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
    if (!found) throw new Error('Chromium was not found. Put it on PATH, or name it in CHROMIUM_PATH.');
    return found;
}

export const LAUNCH_OPTIONS = {
    executablePath: findChromium(),
    args: ['--disable-background-networking', '--disable-component-update', '--disable-sync', '--disable-quic', '--no-first-run'],
};
