import { ConfigurationError } from '../src/config.js';
import { findUserByEmail, updateUser } from '../src/modules/users/repository.js';
import { runDatabaseCommand } from '../src/runCommand.js';

const TIERS = ['starter', 'pro'];
const [email, tier] = process.argv.slice(2);

await runDatabaseCommand(async (database) => {
  if (!TIERS.includes(tier)) {
    throw new ConfigurationError(`Usage: npm run set-tier -- EMAIL ${TIERS.join('|')}`);
  }
  const user = await findUserByEmail(database, email.trim().toLowerCase());
  if (!user) throw new ConfigurationError(`No account has the address ${email}`);

  await updateUser(database, user.id, { tier });
  console.log(`${user.email} is now on ${tier}.`);
});
