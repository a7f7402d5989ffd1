export const FIRST_SCHEMA = `
CREATE TABLE settings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    disclaimerSeen INTEGER NOT NULL,
    lengthUnit TEXT NOT NULL,
    hand TEXT NOT NULL,
    theme TEXT NOT NULL,
    lastExportOn TEXT
) STRICT;

CREATE TABLE ball (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    brandModel TEXT,
    weightLb REAL NOT NULL,
    coverstock TEXT NOT NULL,
    core TEXT NOT NULL,
    layoutPinToPap TEXT,
    shapeScore REAL NOT NULL,
    startingGrit INTEGER NOT NULL,
    drillDate TEXT,
    color TEXT NOT NULL,
    photos TEXT NOT NULL,
    retired INTEGER NOT NULL,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    layoutNotes TEXT
) STRICT;

CREATE TABLE session (
    serial INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    date TEXT NOT NULL,
    type TEXT NOT NULL,
    patternLengthFt INTEGER,
    lanePair TEXT,
    venueKey TEXT NOT NULL,
    leagueKey TEXT,
    patternKey TEXT,
    venue TEXT NOT NULL,
    league TEXT,
    patternLabel TEXT,
    ballIds TEXT NOT NULL,
    searchText TEXT NOT NULL,
    notes TEXT
) STRICT;
CREATE INDEX sessionByDate ON session (date);
CREATE INDEX sessionByVenue ON session (venueKey, date);
CREATE INDEX sessionByLeague ON session (leagueKey, date);
CREATE INDEX sessionByPattern ON session (patternKey, date);

CREATE TABLE game (
    serial INTEGER NOT NULL REFERENCES session ON DELETE CASCADE,
    game INTEGER NOT NULL,
    score INTEGER,
    strikes INTEGER,
    racks INTEGER,
    pinByPin INTEGER NOT NULL,
    lanePair TEXT,
    ballIds TEXT,
    PRIMARY KEY (serial, game)
) STRICT, WITHOUT ROWID;

CREATE TABLE gamePins (
    serial INTEGER NOT NULL REFERENCES session ON DELETE CASCADE,
    game INTEGER NOT NULL,
    frames TEXT NOT NULL,
    PRIMARY KEY (serial, game)
) STRICT;

CREATE TABLE move (
    serial INTEGER NOT NULL REFERENCES session ON DELETE CASCADE,
    position INTEGER NOT NULL,
    game INTEGER NOT NULL,
    frame INTEGER NOT NULL,
    ballId TEXT,
    feetBoard REAL NOT NULL,
    targetBoard INTEGER NOT NULL,
    targetDistance TEXT,
    breakpointBoard INTEGER,
    reason TEXT NOT NULL,
    result TEXT,
    PRIMARY KEY (serial, position)
) STRICT, WITHOUT ROWID;

CREATE TABLE spareLeave (
    serial INTEGER NOT NULL REFERENCES session ON DELETE CASCADE,
    position INTEGER NOT NULL,
    game INTEGER NOT NULL,
    leave TEXT NOT NULL,
    ballId TEXT,
    converted INTEGER NOT NULL,
    PRIMARY KEY (serial, game, position)
) STRICT, WITHOUT ROWID;
CREATE INDEX spareLeaveByPins ON spareLeave (leave, ballId, serial, game, position, converted);

CREATE TABLE ballUse (
    serial INTEGER NOT NULL REFERENCES session ON DELETE CASCADE,
    game INTEGER NOT NULL,
    ballId TEXT NOT NULL,
    listed INTEGER NOT NULL,
    PRIMARY KEY (serial, game, ballId)
) STRICT, WITHOUT ROWID;
CREATE INDEX ballUseByBall ON ballUse (ballId, serial, game, listed);

CREATE TABLE lineUse (
    serial INTEGER NOT NULL REFERENCES session ON DELETE CASCADE,
    position INTEGER NOT NULL,
    ballId TEXT NOT NULL,
    feetBoard REAL NOT NULL,
    targetBoard INTEGER NOT NULL,
    games INTEGER NOT NULL,
    PRIMARY KEY (serial, position)
) STRICT, WITHOUT ROWID;
CREATE INDEX lineUseByBall ON lineUse (ballId, feetBoard, targetBoard, serial, position, games);

CREATE TABLE event (
    id TEXT NOT NULL UNIQUE,
    ballId TEXT NOT NULL REFERENCES ball ON DELETE CASCADE,
    date TEXT NOT NULL,
    position INTEGER NOT NULL,
    type TEXT NOT NULL,
    grit INTEGER,
    games INTEGER,
    sessionId TEXT REFERENCES session (id) ON DELETE CASCADE,
    padNote TEXT,
    note TEXT
) STRICT;
CREATE INDEX eventByBall ON event (ballId, date, position, games, type, grit);
CREATE INDEX eventBySession ON event (sessionId, ballId);

CREATE TABLE checkpoint (
    id TEXT PRIMARY KEY,
    ballId TEXT NOT NULL REFERENCES ball ON DELETE CASCADE,
    label TEXT NOT NULL,
    ruleType TEXT NOT NULL,
    threshold INTEGER NOT NULL,
    lastDoneAt TEXT NOT NULL,
    lastDoneOn TEXT NOT NULL,
    position INTEGER,
    carriedGames INTEGER NOT NULL
) STRICT;
CREATE INDEX checkpointByBall ON checkpoint (ballId);

CREATE TABLE drill (
    id TEXT PRIMARY KEY,
    title TEXT NOT NULL,
    focus TEXT,
    leave TEXT,
    ballId TEXT REFERENCES ball ON DELETE SET NULL,
    "order" INTEGER NOT NULL,
    status TEXT NOT NULL,
    doneAt TEXT,
    doneOn TEXT,
    doneAfterSessionId TEXT
) STRICT;
CREATE INDEX drillByBall ON drill (ballId);

CREATE TABLE liveCursor (
    sessionId TEXT PRIMARY KEY REFERENCES session (id) ON DELETE CASCADE,
    cursor TEXT
) STRICT;

CREATE TABLE draft (
    form TEXT PRIMARY KEY,
    fields TEXT NOT NULL
) STRICT;
`;
