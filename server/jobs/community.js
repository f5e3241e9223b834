import { mergeXpHistogram } from '../services/community/leaderboard.js';
import { compactPointsTotals } from '../services/moderation/overview.js';

// Database triggers add these jobs, through the function enqueue_job.
export const communityTasks = { compactPointsTotals, mergeXpHistogram };
