import { DAY_MS, MINUTE_MS } from '../time.js';

export const MIN_POINTS_TO_ACCEPT = 20;
export const ESCROW_POINTS = 10;

export const MAX_LEAVE_IN_MINUTES = 30;
export const MAX_NOTE_LENGTH = 140;
export const OPEN_GRACE_PERIOD_MS = 10 * MINUTE_MS;
export const HOLD_DURATION_MS = 20 * MINUTE_MS;

export const APPROXIMATE_RADIUS_METERS = 130;
export const VISIBLE_APPROACH_METERS = 500;
export const ARRIVAL_RADIUS_METERS = 50;
export const MAX_SEEKER_POSITION_AGE_MS = 2 * MINUTE_MS;

export const FARMING_WINDOW_MS = DAY_MS;
export const MAX_SETTLEMENTS_PER_PAIR = 3;
export const MAX_COMPLETIONS_PER_LEAVER = 10;

export const MAX_MESSAGES_PER_PARTY = 20;
export const MIN_RATINGS_FOR_AVERAGE = 3;
export const MAX_BLOCKS_PER_USER = 200;
