import type {
    Ball,
    BallUse,
    Drill,
    Game,
    LineUse,
    Move,
    PlacedEvent,
    ServiceCheckpoint,
    Session,
    Settings,
} from '@downlane/shared';
import type { Kysely } from 'kysely';

/** A record as a row: `Columns` replace or join its fields. */
type Stored<Record, Columns> = Omit<Record, keyof Columns> & Columns;
type Json = string;
/** 0 or 1. */
type Flag = number;

/** The parts of a session hang on its serial, which also orders the sessions of one day. */
interface OfSession {
    serial: number;
}

/** In a `game` column, this stands for the session as a whole. */
export const NO_GAME = 0;

export interface Tables {
    settings: Stored<Settings, { id: 1; disclaimerSeen: Flag }>;
    ball: Stored<Ball, { photos: Json; retired: Flag }>;
    event: PlacedEvent;
    checkpoint: ServiceCheckpoint;
    drill: Stored<Omit<Drill, 'leavePins'>, { leave: string | null }>;

    session: Stored<
        Omit<Session, 'games' | 'moves' | 'leaves'>,
        OfSession & { ballIds: Json; venueKey: string; leagueKey: string | null; patternKey: string | null; searchText: string }
    >;
    game: Stored<Omit<Game, 'frames'>, OfSession & { game: number; racks: number | null; pinByPin: Flag; ballIds: Json | null }>;
    /** Apart from `game`, so that sums over games do not read the pins. */
    gamePins: OfSession & { game: number; frames: Json };
    move: Move & OfSession & { position: number };
    spareLeave: OfSession & { position: number; game: number; leave: string; ballId: string | null; converted: Flag };
    /** These two are worked out from a session whenever it is saved, for Compare to sum. */
    ballUse: Stored<BallUse, OfSession & { game: number; listed: Flag }>;
    lineUse: LineUse & OfSession & { position: number };

    liveCursor: { sessionId: string; cursor: Json | null };
    draft: { form: string; fields: Json };
}

export type Db = Kysely<Tables>;
