export function useAchievementDialogs() {}
