/** What a phone with no apartment may send in one day of the building's calendar. */
export const DAILY_ALLOWANCE = { messages: 20, photos: 5 };
