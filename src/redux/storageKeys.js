export const ACCOUNT_ID_KEY = 'proofline.accountId';
export const APPEARANCE_KEY = 'proofline.appearance';
export const REMINDERS_ENABLED_KEY = 'proofline.remindersEnabled';
