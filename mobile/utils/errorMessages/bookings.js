export const bookingErrorMessages = {};
