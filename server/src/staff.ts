import { grantModerator, revokeModerator } from './accounts/staffRoles';
import { connectDatabase } from './database/connection';
import { runCommand } from './runCommand';

await runCommand(async () => {
  const [action, email, ...extraArguments] = process.argv.slice(2);
  if ((action !== 'grant' && action !== 'revoke') || !email || extraArguments.length > 0) {
    throw new Error('Usage: npm run staff -w server -- grant|revoke EMAIL');
  }
  const databaseUrl = process.env.DATABASE_URL;
  if (!databaseUrl) throw new Error("DATABASE_URL is not set; use the server's value");

  const db = connectDatabase(databaseUrl, (error) => console.error(error.message));
  try {
    await (action === 'grant' ? grantModerator(db, email) : revokeModerator(db, email));
    console.log(`${email} is ${action === 'grant' ? 'now' : 'no longer'} a moderator.`);
  } finally {
    await db.$client.end();
  }
});
