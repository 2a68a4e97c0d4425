export default {
  functions: {
    api: 'callable',
    requestSignInCode: 'callable',
    verifySignInCode: 'callable',
    sendQueuedMail: 'event',
  },
};
