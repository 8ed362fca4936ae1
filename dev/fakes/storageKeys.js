/** Keys that the stand-in services read. The development panel and end-to-end tests use them too. */
export const STORAGE_KEYS = {
  billingOutcome: 'proofline.dev.billingOutcome',
  pendingPurchases: 'proofline.dev.pendingPurchases',
  unfinishedPurchases: 'proofline.dev.unfinishedPurchases',
  signInOutcome: 'proofline.dev.signInOutcome',
  signInEmail: 'proofline.dev.signInEmail',
  reminders: 'proofline.dev.reminders',
  reminderPermission: 'proofline.dev.reminderPermission',
  token: 'proofline.dev.token',
};
