/** Counts the writes of the database and the files together, and can fail any one of them. */
export class Disk {
    private untilFailure = Infinity;
    /** While set, every write fails. */
    full = false;

    failWrite(number: number): void {
        this.untilFailure = number;
    }

    get hasFailed(): boolean {
        return this.untilFailure <= 0;
    }

    write(): void {
        if (--this.untilFailure === 0 || this.full) throw new Error('database or disk is full');
    }
}
