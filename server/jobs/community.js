export const communityTasks = {};
