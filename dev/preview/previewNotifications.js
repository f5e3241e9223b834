import { createMemoryNotifications } from './memoryNotifications.js';

const BANNER_DURATION_MS = 5000;

/** Draws each notification as the banner that a phone would show. */
export function createPreviewNotifications() {
  const notifications = createMemoryNotifications();
  return {
    ...notifications,
    async showNotification(notification) {
      const title = document.createElement('strong');
      title.textContent = notification.title;
      const banner = document.createElement('button');
      banner.className = 'preview-notification';
      banner.append(title, notification.body);
      banner.addEventListener('click', () => {
        banner.remove();
        notifications.tapNotification(notification);
      });
      document.body.append(banner);
      setTimeout(() => banner.remove(), BANNER_DURATION_MS);
    },
  };
}
