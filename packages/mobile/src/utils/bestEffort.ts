/** For comforts and housekeeping, whose failure must not fail what the bowler asked for. */
export async function bestEffort(work: Promise<unknown>): Promise<void> {
    await work.catch(() => {});
}
