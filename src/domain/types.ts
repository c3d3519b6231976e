export type Sport = 'baseball' | 'softball';
export type GameKind = 'game' | 'bullpen';
export type Side = 'home' | 'away';
export type PitchingFor = Side | 'both';
export type Half = 'top' | 'bottom';
export type SpeedUnit = 'mph' | 'kph';
export type SpeedSource = 'timed' | 'manual';
export type PitchResult = 'ball' | 'strike' | 'foul' | 'inPlay';
export type PitchOutcome = 'walk' | 'strikeout' | 'hitByPitch';

/** An instant in UTC, as `Date.prototype.toISOString` writes it. Such strings sort chronologically. */
export type IsoDateTime = string;
/** A local calendar day, `yyyy-MM-dd`. */
export type LocalDate = string;

export type RuleSetId = 'pitchSmart' | 'littleLeagueBaseball' | 'littleLeagueSoftball';
export type AgeGroup = '7-8' | '9-10' | '11-12' | '13-14' | '15-16' | '17-18' | '19-22';

export interface ArmCareProfile {
    ruleSet: RuleSetId;
    ageGroup: AgeGroup;
}

/** An outing that was not scored in this app. Baseball rules read `pitchCount`; softball rules read `inningCount`. */
export interface ExternalOuting {
    id: string;
    date: LocalDate;
    sport: Sport;
    pitchCount: number;
    inningCount: number;
}

export interface Pitcher {
    id: string;
    name: string;
    throws: 'L' | 'R';
    armCare: ArmCareProfile | null;
    externalOutings: ExternalOuting[];
    createdAt: IsoDateTime;
    updatedAt: IsoDateTime;
}

/** What the user chooses before a game or bullpen starts. */
export interface GameSetup {
    kind: GameKind;
    sport: Sport;
    inningsPlanned: number;
    homeName: string;
    awayName: string;
    homeColor: string;
    awayColor: string;
    pitchLimit: number | null;
    /** True when `pitchLimit` was filled in from the starting pitcher's daily max, not set by the user. */
    isPitchLimitAutomatic: boolean;
    distanceM: number;
    startingPitcherId: string | null;
    pitchingFor: PitchingFor;
}

export interface Game extends GameSetup {
    id: string;
    status: 'live' | 'final';
    startedAt: IsoDateTime;
    endedAt: IsoDateTime | null;
    updatedAt: IsoDateTime;
}

/** `elapsedMs` and `distanceM` are null for a manual measurement. */
export interface SpeedMeasurement {
    speedKph: number;
    speedSource: SpeedSource;
    elapsedMs: number | null;
    distanceM: number | null;
}

/** A measurement saved on the standalone Radar. */
export interface RadarEntry extends SpeedMeasurement {
    id: string;
    at: IsoDateTime;
}

export interface InningRuns {
    inning: number;
    home: number;
    away: number;
}

/** A pitch as the scorer enters it. */
export type PitchInput = PitchResult | 'hitByPitch' | 'droppedThirdStrike';

export type ActionKind =
    | PitchInput
    | 'walk'
    | 'strikeout'
    | 'out'
    | 'run'
    | 'nextBatter'
    | 'endHalf'
    | 'changePitcher'
    | 'editScore'
    | 'saveSpeed'
    | 'removeSpeed'
    | 'correctLog';

export interface GameState {
    gameId: string;
    inning: number;
    half: Half;
    balls: number;
    strikes: number;
    outs: number;
    homeRuns: number;
    awayRuns: number;
    /** Sorted by inning. An inning with no runs has no entry. */
    runsByInning: InningRuns[];
    activePitcherIds: Record<Side, string | null>;
    /** Outs that belong to no Pitch row, such as a pickoff before a reliever's first pitch, by pitching line key. */
    outsWithoutPitch: Record<string, number>;
    /** Zero-based plate appearance, counted over both teams. */
    batterIndex: number;
    isHalfStarted: boolean;
    isEndOfferDeclined: boolean;
    /** The measurement that the next pitch takes. */
    pendingSpeed: SpeedMeasurement | null;
    lastAction: ActionKind | null;
}

export interface Pitch {
    id: string;
    gameId: string;
    /** Null for a team's unnamed pitching. */
    pitcherId: string | null;
    /** One-based position in the game's pitch log. */
    seq: number;
    result: PitchResult;
    outcome: PitchOutcome | null;
    /** Outs made from this pitch until the same pitcher's next one, so that they follow a reassigned pitch. */
    outCount: number;
    inning: number;
    half: Half;
    batterIndex: number;
    speedKph: number | null;
    speedSource: SpeedSource | null;
    elapsedMs: number | null;
    distanceM: number | null;
    at: IsoDateTime;
}

export type PitchLogPatch =
    | { type: 'insert'; index: number; pitch: Pitch }
    | { type: 'replace'; index: number; pitch: Pitch }
    | { type: 'remove'; index: number }
    /** Sets `pitcherId` on the pitches of `half` in the inclusive index range. */
    | { type: 'assign'; firstIndex: number; lastIndex: number; half: Half; pitcherId: string | null };

/** Holds a patch instead of a copy of the pitch log, so that its size does not grow with the game. */
export interface UndoSnapshot {
    state: GameState;
    inversePatch: PitchLogPatch | null;
}

/** Everything stored about one game or bullpen. A bullpen stays in the top of the 1st, with the home side pitching. */
export interface GameRecord {
    game: Game;
    state: GameState;
    pitches: Pitch[];
    undoSnapshots: UndoSnapshot[];
}

export type ThemePreference = 'system' | 'light' | 'dark';
export type DistanceContext = 'radar' | `${GameKind}:${Sport}`;

export interface Settings {
    unit: SpeedUnit;
    /** Null until set, meaning the sport's distance. */
    defaultDistanceM: number | null;
    lastDistancesM: Partial<Record<DistanceContext, number>>;
    haptics: boolean;
    /** Null until set, meaning on for phones and off for tablets. */
    portraitLock: boolean | null;
    theme: ThemePreference;
    /** The live game or bullpen that a relaunch opens. */
    openGameId: string | null;
}

export interface Entitlement {
    premium: boolean;
    productId: string;
    verifiedAt: IsoDateTime;
}
