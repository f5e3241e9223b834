import { fanOutNotification } from '../services/notifications/fanOut.js';

export const notificationTasks = { fanOutNotification };
