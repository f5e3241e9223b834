export function useHandoffResume() {}
