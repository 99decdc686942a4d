import { firstNameOf } from '../rules/names.js';
import { sql, values } from '../server/src/core/sql.js';

export const TEST_LOGINS = {
  moderator: { phone: '+919000000001', name: 'Meera Nair', city: 'Pune', isModerator: true },
  landlord: { phone: '+919000000002', name: 'Rajesh Kulkarni', city: 'Pune' },
  seeker: { phone: '+919000000003', name: 'Ananya Iyer', city: 'Pune' },
};

/** The account for a phone, made with a finished profile if there is none. */
export const ensureAccount = ({ db, clock }, person) =>
  db.row(sql`
    insert into users ${values({
      ...person,
      firstName: firstNameOf(person.name),
      termsAcceptedAt: clock.now(),
      createdAt: clock.now(),
    })}
    on conflict (phone) do update set phone = excluded.phone
    returning *`);
