// The operator's command: `npm run moderators -- list`, `add <phone>` or `remove <phone>`.
import { formatPhone, parsePhone } from '../../rules/phone.js';
import { listModerators, setModerator } from './accounts/queries.js';
import { openDatabase } from './core/database.js';
import { createLog } from './core/log.js';
import { readDatabaseUrl } from './settings.js';

const change = (isModerator) => async (db, typed) => {
  const phone = parsePhone(typed);
  if (!phone) throw new Error('Give an Indian mobile number.');
  const user = await setModerator(db, phone, isModerator);
  if (!user)
    throw new Error(`${formatPhone(phone)} has no account yet. They must sign in once first.`);
  return `${user.name ?? formatPhone(phone)} is ${isModerator ? 'now' : 'no longer'} a moderator.`;
};

const list = async (db) => {
  const lines = (await listModerators(db)).map(
    ({ phone, name }) => `${formatPhone(phone)}  ${name ?? ''}`,
  );
  return lines.join('\n') || 'There are no moderators.';
};

const COMMANDS = new Map(Object.entries({ add: change(true), remove: change(false), list }));

try {
  const [name, ...words] = process.argv.slice(2);
  if (!COMMANDS.has(name))
    throw new Error('Usage: npm run moderators -- list | add <phone> | remove <phone>');
  const db = openDatabase(readDatabaseUrl(process.env), createLog('error'));
  console.log(await COMMANDS.get(name)(db, words.join(' ')).finally(db.close));
} catch (error) {
  console.error(error.message || error.code);
  process.exit(1);
}
