export const accountTasks = {};
