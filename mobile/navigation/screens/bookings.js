export const bookingScreens = [];
