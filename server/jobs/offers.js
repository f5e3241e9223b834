export const offerTasks = {};
