import { eraseNotification } from '../services/notifications/erasure.js';
import { fanOutNotification } from '../services/notifications/fanOut.js';

export const notificationTasks = { fanOutNotification, eraseNotification };
