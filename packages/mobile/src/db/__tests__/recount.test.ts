import { sumBy } from '@downlane/shared';
import fc from 'fast-check';
import { applyEdit, BALLS, countedEdits } from '../../../../../test/support/edits';
import { testNotebook } from '../../../../../test/support/notebook';

const listed = (session, game) => game.ballIds ?? session.ballIds;
const scored = (session) => session.games.filter(({ score }) => score !== null);

function plainWear(session, ballId) {
    const thrownIn = (game) => session.leaves.some((leave) => leave.game === game && leave.ballId === ballId);
    const used = session.games.filter(
        (game, index) => game.score !== null && (listed(session, game).includes(ballId) || thrownIn(index + 1))
    );
    return used.length || Number(thrownIn(null));
}

/** The same edits on plain lists. A ball's list holds its events and its service in the order that they take within a day. */
function replay(edits) {
    const sessions = new Map();
    const lists = Object.fromEntries(BALLS.map((id) => [id, []]));
    const remove = (ballId, id) => (lists[ballId] = lists[ballId].filter((item) => item.id !== id));

    for (const { kind, ballId, slot, date, ...edit } of edits) {
        if (kind === 'deleteEvent') remove(ballId, slot);
        if (kind === 'service') remove(ballId, 'service').push({ id: 'service', date, threshold: edit.threshold });
        if (kind === 'event') {
            const event = { id: slot, date, ...edit.work };
            const firstGames = edit.beforeGames && !event.games && lists[ballId].find((item) => item.date === date && item.games);
            const next = firstGames || lists[ballId].find((item) => item.id === slot && item.date === date);
            lists[ballId] = [...lists[ballId], undefined]
                .flatMap((item) => [item === next && event, item?.id !== slot && item])
                .filter(Boolean);
        }
        if (kind === 'session') sessions.set(edit.id, { ...edit, date });
        if (kind === 'deleteSession') sessions.delete(edit.id);
        for (const id of kind.endsWith('ession') ? BALLS : []) {
            const games = kind === 'session' ? plainWear(edit, id) : null;
            const kept = lists[id].find((item) => item.id === edit.id);
            if (games === null) remove(id, edit.id);
            else if (kept) Object.assign(kept, { date, games });
            else if (games > 0) lists[id].push({ id: edit.id, date, games });
        }
    }
    return { sessions: [...sessions.values()], lists };
}

it('agrees with a plain recount after any run of edits', async () => {
    const property = fc.asyncProperty(countedEdits, async (edits) => {
        const book = await testNotebook(BALLS);
        for (const edit of edits) await applyEdit(book, edit);
        const { sessions, lists } = replay(edits);

        for (const ballId of BALLS) {
            const lineage = lists[ballId].toSorted((a, b) => a.date.localeCompare(b.date));
            const gamesAfter = (isStart) => sumBy(lineage.slice(lineage.findLastIndex(isStart) + 1), ({ games }) => games);
            expect(await book.condition(ballId)).toMatchObject({
                grit: lineage.findLast(({ grit }) => grit)?.grit ?? 2000,
                totalGames: gamesAfter(() => false),
                gamesSinceResurface: gamesAfter(({ type }) => type === 'sand' || type === 'resurface'),
            });

            const service = lineage.find(({ id }) => id === 'service');
            if (service) {
                const used = gamesAfter((item) => item === service);
                const status = used >= service.threshold ? 'overdue' : used >= 0.8 * service.threshold ? 'due-soon' : 'ok';
                expect(await book.service(ballId)).toMatchObject({ used, status });
            }

            const matching = sessions.filter(({ date }) => date >= '2027-03-02');
            const games = matching.flatMap((session) => scored(session).filter((game) => listed(session, game).includes(ballId)));
            const leaves = matching.flatMap((session) => {
                const played = Math.max(
                    session.games.findLastIndex(({ score }) => score !== null) + 1,
                    ...session.leaves.map(({ game }) => game)
                );
                const gamesOf = ({ game }) => (game ? [session.games[game - 1] ?? {}] : [{}, ...session.games.slice(0, played)]);
                return session.leaves.filter(
                    (leave) => leave.ballId === ballId || gamesOf(leave).some((game) => listed(session, game).includes(ballId))
                );
            });
            const ofGames = {
                games: games.length,
                pins: sumBy(games, ({ score }) => score),
                strikes: sumBy(games, ({ strikes }) => strikes),
            };
            const ofLeaves = { attempts: leaves.length, made: leaves.filter(({ converted }) => converted).length };

            const picked = await book.compare({ ballIds: [ballId], from: '2027-03-02' });
            expect(picked.games).toMatchObject(ofGames);
            expect([sumBy(picked.leaves, ({ attempts }) => attempts), sumBy(picked.trend, ({ pins }) => pins)]).toEqual([
                leaves.length,
                ofGames.pins,
            ]);
            const row = (await book.compare({ from: '2027-03-02' })).groups.find(({ value }) => value === ballId);
            expect(row ?? { games: 0, pins: 0, strikes: 0, attempts: 0, made: 0 }).toMatchObject({ ...ofGames, ...ofLeaves });
        }
    });
    await fc.assert(property, { seed: 2027, numRuns: 50 });
});
