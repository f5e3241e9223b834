import { purgeOldRecords } from '../services/purge.js';

export const purgeTasks = { purgeOldRecords };
