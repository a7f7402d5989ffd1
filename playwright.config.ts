import { defineConfig } from '@playwright/test';
import { LAUNCH_OPTIONS, PHONE } from './test/browser/support/chromium';

const port = Number(process.env.PREVIEW_PORT ?? 4173);

export default defineConfig({
    testDir: 'test/browser',
    fullyParallel: true,
    forbidOnly: true,
    timeout: 180_000,
    expect: { timeout: 15_000 },
    reporter: 'list',
    use: {
        baseURL: `http://localhost:${port}`,
        viewport: PHONE,
        actionTimeout: 15_000,
        launchOptions: LAUNCH_OPTIONS,
        screenshot: 'only-on-failure',
    },
    webServer: { command: `npm run preview -- --port ${port}`, port },
});
