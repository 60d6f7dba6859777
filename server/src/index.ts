export { markEmailVerified } from './accounts/codeRedemption';
export { grantModerator } from './accounts/staffRoles';
export { reviews } from './reviews/tables';
export { startServer, type RunningServer } from './startServer';
