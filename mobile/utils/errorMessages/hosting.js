export const hostingErrorMessages = {};
