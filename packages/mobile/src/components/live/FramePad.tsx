import {
    correctFrame,
    describeLeave,
    enterFirstBall,
    enterSpareBall,
    enterZero,
    firstBall,
    FULL_RACK,
    leavePins,
    pendingLeave,
    spareBallFor,
    type Pins,
    type Turn,
} from '@downlane/shared';
import { useState, type ReactElement } from 'react';
import type { LiveView } from '../../state';
import { TextAction } from '../common';
import { BallMenu } from './BallMenu';
import { PadButtons, type PadButton } from './PadButtons';
import { PadDeck } from './PadDeck';
import { PadHeader } from './PadHeader';
import { TotalAction } from './TotalAction';
import { useEntries } from './useEntries';

interface FramePadProps {
    live: LiveView;
    turn: Turn & { frame: number };
}

/** What has been chosen about the spare ball so far. It lapses when the leave changes. */
interface SpareChoices {
    leave: Pins;
    ballId?: string;
    /** Set after "Some fell". */
    stillStanding?: Pins;
}

export function FramePad({ live, turn }: FramePadProps): ReactElement {
    const { enter } = useEntries();
    const { night } = live.shown;
    const { correcting } = night.cursor;
    const left = firstBall(night).standing;
    const leave = pendingLeave(night);
    const sparing = leave.length > 0;

    const [choices, setChoices] = useState<SpareChoices | null>(null);
    const spare = choices?.leave === leave ? choices : { leave };
    const { stillStanding, ballId = spareBallFor(night, live.spareHabits) } = spare;

    const handleSpare = (standing: Pins, foul = false): void =>
        enter((now) => enterSpareBall(now, { standing: [...standing], foul, ballId }));
    const handleZero = (foul: boolean): void => (sparing ? handleSpare(FULL_RACK, foul) : enter((now) => enterZero(now, foul)));
    const handlePins = (change: (pins: Pins) => number[]): void =>
        stillStanding
            ? setChoices((chosen) => chosen && { ...chosen, stillStanding: change(chosen.stillStanding ?? []) })
            : enter((now) => leavePins(now, change(firstBall(now).standing)));

    const buttons = (): PadButton[] => {
        const strike = left.length === 0;
        if (!sparing)
            return [{ text: strike ? 'Strike' : 'Done', primary: true, wary: strike, onPress: () => enter(enterFirstBall) }];
        if (stillStanding) {
            return [
                { text: 'Cancel', onPress: () => setChoices({ ...spare, stillStanding: undefined }) },
                { text: 'Done', primary: true, disabled: stillStanding.length === 0, onPress: () => handleSpare(stillStanding) },
            ];
        }
        return [
            { text: 'Missed', onPress: () => handleSpare(FULL_RACK) },
            { text: 'Some fell', disabled: leave.length === 1, onPress: () => setChoices({ ...spare, stillStanding: [] }) },
            { text: 'Converted', primary: true, onPress: () => handleSpare([]) },
        ];
    };

    const pins = sparing ? leave : left;
    const hint = pins.length > 0 ? describeLeave(pins) : 'Tap the pins left';
    return (
        <>
            <PadHeader
                title={`${correcting ? 'Correct frame' : 'Frame'} ${turn.frame}`}
                caption={stillStanding ? 'Tap what still stands' : hint}
                timeline={live.shown}
            >
                {sparing && (
                    <BallMenu label="Spare ball" ballId={ballId} onPick={(picked) => setChoices({ ...spare, ballId: picked })} />
                )}
                {!sparing &&
                    (correcting ? (
                        <TextAction text="Cancel" onPress={() => enter((now) => correctFrame(now, correcting))} />
                    ) : (
                        <TotalAction night={night} />
                    ))}
            </PadHeader>
            <PadDeck
                pins={stillStanding ?? pins}
                among={stillStanding && leave}
                onChange={handlePins}
                onZero={!sparing && left.length > 0 ? undefined : handleZero}
            />
            <PadButtons buttons={buttons()} />
        </>
    );
}
