export function useBookingReminders() {}
