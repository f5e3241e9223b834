import * as z from 'zod';
import { createListSchema } from '../schemas.js';

export const LEADERBOARD_SIZE = 100;

const entrySchema = z.object({
  rank: z.int().describe('One more than the number of users with more XP'),
  displayName: z.string(),
  xp: z.int(),
  level: z.int(),
  isOwn: z.boolean(),
});

export const leaderboardSchema = createListSchema(entrySchema).extend({
  ownEntry: entrySchema.nullable().describe('Null for a suspended user'),
  xpToNextRank: z.int().nullable().describe('Null when nobody is ahead'),
});
