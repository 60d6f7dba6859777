export { markEmailVerified } from './accounts/codeRedemption';
export { grantModerator } from './accounts/staffRoles';
export { users } from './accounts/tables';
export type { Database } from './database/connection';
export { reviews } from './reviews/tables';
export type { Settings } from './settings';
export { startServer, type RunningServer } from './startServer';
