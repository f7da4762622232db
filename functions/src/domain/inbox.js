export const INBOX_DAYS = 60;
