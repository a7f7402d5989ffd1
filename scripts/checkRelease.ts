/** Checks what a release would ask of a phone, and what its bundles hold. It runs after the native export. */
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

const ROOT = path.join(__dirname, '..');
const MOBILE = path.join(ROOT, 'packages/mobile');

function read(...parts: string[]): string {
    return readFileSync(path.join(...parts), 'utf8');
}

function filesUnder(folder: string, ending: string): string[] {
    return readdirSync(folder, { recursive: true, encoding: 'utf8' })
        .filter((name) => name.endsWith(path.normalize(ending)))
        .map((name) => path.join(folder, name));
}

function permissionsIn(manifest: string, removed: boolean): string[] {
    return [...manifest.matchAll(/<uses-permission[^>]*android:name="([^"]+)"[^>]*>/g)].flatMap(([tag, name = '']) =>
        tag.includes('tools:node="remove"') === removed ? [name] : []
    );
}

/** Generates the native projects in a scratch copy, since doing so also rewrites package.json. */
function generateManifests(): { android: string; ios: string } {
    const copy = mkdtempSync(path.join(MOBILE, 'dist/prebuild-'));
    try {
        for (const entry of ['app.json', 'package.json', 'assets/icons'])
            cpSync(path.join(MOBILE, entry), path.join(copy, entry), { recursive: true });
        const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_GIT_STATUS: '1' };
        execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], { cwd: copy, env });
        return { android: read(copy, 'android/app/src/main/AndroidManifest.xml'), ios: read(copy, 'ios/Downlane/Info.plist') };
    } finally {
        rmSync(copy, { recursive: true });
    }
}

function checkPermissions(): void {
    const { android, ios } = generateManifests();
    const libraries = filesUnder(path.join(ROOT, 'node_modules'), 'android/src/main/AndroidManifest.xml').map((file) => read(file));
    const asked = new Set([android, ...libraries].flatMap((manifest) => permissionsIn(manifest, false)));
    for (const permission of permissionsIn(android, true)) asked.delete(permission);

    assert.deepEqual([...asked], ['android.permission.VIBRATE']);
    assert.match(android, /android:allowBackup="false"/);
    assert.deepEqual(ios.match(/NS\w+UsageDescription/g)?.sort(), ['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription']);
}

function checkBundles(): void {
    const maps = filesUnder(path.join(MOBILE, 'dist'), '.hbc.map');
    assert.equal(maps.length, 2, 'There should be a bundle for each phone');
    for (const map of maps) {
        const sources = (JSON.parse(read(map)) as { sources: string[] }).sources.filter(
            (source) => !source.includes('node_modules')
        );
        assert.ok(sources.some((source) => source.endsWith('src/App.tsx')));
        assert.deepEqual(
            sources.filter((source) => /(^|\/)(dev|test|scripts|__tests__)\//.test(source)),
            []
        );
    }
}

checkPermissions();
checkBundles();
console.log('The release asks only to vibrate, stays out of cloud backup, and holds nothing from dev/, test/ or scripts/.');
