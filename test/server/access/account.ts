const everyone = ['unregistered', 'member', 'instructor', 'admin'];

export default {
  functions: { refreshProfileCopies: 'event' },
  actions: {
    getPrivacyNotice: ['signedOut', ...everyone],
    signForms: ['unregistered', 'member'],
    exportMyData: everyone,
    deleteMyAccount: everyone,
    countSigners: ['admin'],
    publishFormTemplate: ['admin'],
    addDocument: ['admin'],
    deleteDocument: ['admin'],
    deleteMember: ['admin'],
  },
};
