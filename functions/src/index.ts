export * from './account/functions';
export { api } from './api';
export { requestSignInCode, verifySignInCode } from './auth/functions';
export { sendQueuedMail } from './mail/functions';
export * from './media/functions';
