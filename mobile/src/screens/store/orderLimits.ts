export const MIN_BAGS = 1;
export const MAX_BAGS = 10;
export const MIN_TIP_CENTS = 100;
export const MAX_TIP_CENTS = 5000;
export const DEFAULT_TIP_CENTS = 600;
export const MAX_WINDOW_HOURS = 12;
export const MAX_HORIZON_DAYS = 89;
export const MAX_NOTE_LENGTH = 500;
