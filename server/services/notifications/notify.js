/**
 * Notifies the users near a new report or offer, in a job.
 *
 * @param {'report' | 'offer'} event.type
 * @param {string} event.authorId
 * @param {object} event.pin The content given to `saveMapPin`.
 */
export async function notifyNearbyUsers() {}

/**
 * Adds one notification to a user's inbox and pushes it after commit.
 *
 * @param {string} notification.userId
 * @param {'handoff' | 'booking' | 'hosting' | 'account'} notification.type Selects the settings
 *   switch and the screen that a tap opens.
 * @param {string} notification.refId The offer, booking or listing.
 * @param {string} notification.title User-facing text.
 * @param {string} notification.body User-facing text with no name, plate or address.
 * @param {Date} [notification.expiresAt]
 */
export async function notifyUser() {}
