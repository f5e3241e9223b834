export const listingTasks = {};
