/** Starts Expo's dev server for the browser, and prints both addresses once it answers. Arguments go on to Expo. */
import { spawn } from 'node:child_process';
import { setTimeout as pause } from 'node:timers/promises';
import { SAMPLE_HOST } from './sample/host';

const port = process.env.PORT ?? '8081';
const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1', BROWSER: 'none' };
const command = [require.resolve('expo/bin/cli'), 'start', '--web', '--port', port, ...process.argv.slice(2)];

const server = spawn(process.execPath, command, { cwd: __dirname, env, stdio: 'inherit' });
server.on('exit', (code) => process.exit(code));
process.on('SIGTERM', () => server.kill());

async function announce(): Promise<void> {
    while (!(await fetch(`http://localhost:${port}/status`).catch(() => null))) await pause(500);
    console.log(`\n  Your notebook:    http://localhost:${port}\n  A sample season:  http://${SAMPLE_HOST}:${port}\n`);
}

void announce();
