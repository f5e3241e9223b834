import { mergeXpHistogram } from '../services/community/leaderboard.js';

// The database trigger enqueue_xp_histogram_merge adds this job.
export const communityTasks = { mergeXpHistogram };
