import { sql } from '../../server/src/core/sql.js';
import { loadAds } from './ads.js';
import { loadAgreements } from './agreements.js';
import { loadChat } from './chat.js';
import { loadCommunity } from './community.js';
import { loadDesk } from './desk.js';
import { loadEstimates } from './estimates.js';
import { loadFraud } from './fraud.js';
import { loadItems } from './items.js';
import { loadListings } from './listings.js';
import { FIRST_DEMO_PHONE, loadPeople } from './people.js';
import { loadSafety } from './safety.js';
import { loadShield } from './shield.js';
import { loadVetting } from './vetting.js';
import { loadPropertyChecks } from './propertyChecks.js';
import { loadSearches } from './searches.js';
import { createStage } from './stage.js';
import { loadTenancy } from './tenancy.js';

const STEPS = [
  loadListings,
  loadItems,
  loadAds,
  loadFraud,
  loadChat,
  loadSafety,
  loadCommunity,
  loadTenancy,
  loadEstimates,
  loadAgreements,
  loadDesk,
  loadShield,
  loadVetting,
  loadPropertyChecks,
  loadSearches,
];

/** Fills a database that has no demo people yet, through the server's own services. */
export const loadDemoOnce = (server) =>
  server.parts.db.transaction(async (guard) => {
    // Other dev servers on this database wait here until the first has finished.
    await guard.lock('demo');
    if (await guard.row(sql`select from users where phone = ${FIRST_DEMO_PHONE}`)) return;

    console.log('Drawing the demo content. This happens once.');
    const stage = createStage(server);
    const people = await loadPeople(stage);
    for (const load of STEPS) {
      await load({ ...stage, people });
      await stage.runJobs();
    }
  });
