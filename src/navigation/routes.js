export const ROUTES = {
  SignIn: 'SignIn',
  /** Params: `{email}` */
  SignInCode: 'SignInCode',

  Welcome: 'Welcome',
  UploadResume: 'UploadResume',
  FactReview: 'FactReview',
  Targets: 'Targets',

  Tabs: 'Tabs',
  Tracker: 'Tracker',
  FindRoles: 'FindRoles',
  Facts: 'Facts',
  Settings: 'Settings',

  /** Params: `{url?, fromQueue?, startedCompany?}` */
  PasteLink: 'PasteLink',
  /** Params: `{postingId, queuedUrl?}` */
  Questions: 'Questions',
  /** Params: `{draftId}` */
  Drafting: 'Drafting',
  /** Params: `{draftId}` */
  DraftReview: 'DraftReview',
  ResumeTab: 'ResumeTab',
  LetterTab: 'LetterTab',
  /** Params: `{applicationId}` */
  ApplicationDetail: 'ApplicationDetail',
  /** Params: `{applicationId, draftId, document}` */
  DocumentPreview: 'DocumentPreview',
  /** Params: `{url, title}` */
  PostingWebView: 'PostingWebView',
  DraftQueue: 'DraftQueue',
  Store: 'Store',
  Privacy: 'Privacy',
  DeleteAccount: 'DeleteAccount',
  Profile: 'Profile',
};
