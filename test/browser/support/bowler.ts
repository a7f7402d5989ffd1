import type { Locator, Page } from '@playwright/test';

type Name = string | RegExp;
type Role = Parameters<Page['getByRole']>[0];

/** Uses the app as a bowler does: by what is on the screen in front. */
export class Bowler {
    constructor(readonly page: Page) {}

    /** Within the topmost sheet or dialog, if one is open. */
    private front(): Locator {
        return this.page.locator('body, [role=dialog], [role=alertdialog]').last();
    }

    control(name: Name, role: Role = 'button'): Locator {
        return (role === 'menuitem' ? this.page : this.front()).getByRole(role, { name, exact: true }).first();
    }

    field(label: Name): Locator {
        return this.front().getByLabel(label, { exact: true }).filter({ visible: true }).last();
    }

    text(text: Name): Locator {
        return this.page.getByText(text).filter({ visible: true }).last();
    }

    card(title: Name): Locator {
        return this.control(title, 'region');
    }

    figure(label: Name): Locator {
        return this.control(label, 'group');
    }

    async open(path: string): Promise<void> {
        await this.page.goto(path);
        await this.page.getByRole('heading').first().waitFor({ timeout: 60_000 });
    }

    restart(): Promise<void> {
        return this.open(this.page.url());
    }

    async tap(...names: Name[]): Promise<void> {
        for (const name of names) await this.control(name).click();
    }

    tab(name: string): Promise<void> {
        return this.control(name, 'tab').click();
    }

    async pick(menu: Name, entry: Name): Promise<void> {
        await this.tap(menu);
        await this.control(entry, 'menuitem').click();
    }

    async pins(...pins: number[]): Promise<void> {
        for (const pin of pins) await this.control(`Pin ${pin}`, 'checkbox').click();
    }

    async enter(fields: Record<string, string | number>): Promise<void> {
        for (const [label, value] of Object.entries(fields)) {
            const field = this.field(label);
            const isPicker = await field.evaluate(({ tagName }) => tagName === 'SELECT');
            await (isPicker ? field.selectOption({ label: String(value) }) : field.fill(String(value)));
        }
    }

    /** Taps a button that saves, and waits for its form to go. */
    async save(name = 'Save'): Promise<void> {
        const button = await this.control(name).elementHandle();
        await button?.click();
        await button?.waitForElementState('hidden');
    }

    async drag(...through: Locator[]): Promise<void> {
        const boxes = await Promise.all(through.map((locator) => locator.boundingBox()));
        for (const [index, box] of boxes.entries()) {
            if (box) await this.page.mouse.move(box.x + box.width / 2, box.y + box.height / 2, { steps: 12 });
            if (index === 0) await this.page.mouse.down();
            await this.page.waitForTimeout(350);
        }
        await this.page.mouse.up();
    }

    async chooseFiles(button: Name, files: Parameters<Locator['setInputFiles']>[0]): Promise<void> {
        const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), this.tap(button)]);
        await chooser.setFiles(files);
    }

    /** Ends on the ball's screen, and returns its address. */
    async addBall(name: string, fields = {}): Promise<string> {
        await this.open('/ball/new');
        await this.enter({ Name: name, ...fields });
        await this.save();
        await this.page.waitForURL(/ball\/(?!new)/);
        return this.page.url();
    }

    async saveSheet(button: string, fields = {}): Promise<void> {
        await this.tap(button);
        await this.enter(fields);
        await this.save();
    }

    /** Leaves the editor open. */
    async startSession(scores: number[], fields = {}): Promise<void> {
        await this.open('/session/new');
        await this.enter({
            Venue: 'Maple Lanes',
            ...fields,
            ...Object.fromEntries(scores.map((score, index) => [`Game ${index + 1} score`, score])),
        });
    }

    /** The brief's page, which the browser stand-in opens to print. */
    async exportBrief(): Promise<Page> {
        const [brief] = await Promise.all([this.page.waitForEvent('popup'), this.tap('Export brief')]);
        await brief.getByRole('heading').first().waitFor();
        return brief;
    }
}
