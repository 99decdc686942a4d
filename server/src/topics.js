import { accountsTopic } from './accounts/index.js';
import { adsTopic } from './ads/index.js';
import { agreementsTopic } from './agreements/index.js';
import { areasTopic } from './areas/index.js';
import { auditTopic } from './audit/index.js';
import { availabilityTopic } from './availability/index.js';
import { blocksTopic } from './blocks/index.js';
import { chatTopic } from './chat/index.js';
import { communityTopic } from './community/index.js';
import { deskTopic } from './desk/index.js';
import { estimatesTopic } from './estimates/index.js';
import { flagsTopic } from './flags/index.js';
import { fraudTopic } from './fraud/index.js';
import { itemsTopic } from './items/index.js';
import { kycTopic } from './kyc/index.js';
import { listingsTopic } from './listings/index.js';
import { maintenanceTopic } from './maintenance/index.js';
import { mediaTopic } from './media/index.js';
import { moderationTopic } from './moderation/index.js';
import { notificationsTopic } from './notifications/index.js';
import { privacyTopic } from './privacy/index.js';
import { propertiesTopic } from './properties/index.js';
import { propertyChecksTopic } from './propertyChecks/index.js';
import { safetyTopic } from './safety/index.js';
import { savedTopic } from './saved/index.js';
import { searchesTopic } from './searches/index.js';
import { sessionsTopic } from './sessions/index.js';
import { shieldTopic } from './shield/index.js';
import { vettingTopic } from './vetting/index.js';

// Built in this order. Each is handed the services of those above it, under these names.
export const TOPICS = {
  audit: auditTopic,
  sessions: sessionsTopic,
  media: mediaTopic,
  notifications: notificationsTopic,
  moderation: moderationTopic,
  flags: flagsTopic,
  accounts: accountsTopic,
  blocks: blocksTopic,
  areas: areasTopic,
  kyc: kycTopic,
  listings: listingsTopic,
  saved: savedTopic,
  items: itemsTopic,
  ads: adsTopic,
  fraud: fraudTopic,
  shield: shieldTopic,
  chat: chatTopic,
  safety: safetyTopic,
  community: communityTopic,
  estimates: estimatesTopic,
  agreements: agreementsTopic,
  properties: propertiesTopic,
  maintenance: maintenanceTopic,
  desk: deskTopic,
  vetting: vettingTopic,
  searches: searchesTopic,
  propertyChecks: propertyChecksTopic,
  availability: availabilityTopic,
  privacy: privacyTopic,
};

/**
 * What a topic may hand in beside its `service` and `routes`, each as an object by name:
 * - `tasks`: queued jobs; `schedule`: cron patterns for those of them that recur
 * - `events`: socket events
 * - `cases`: by kind or `kind/targetType`, how a moderation case is shown and what its decision does
 * - `flaggable`: by target type, what reporting it does
 * - `vetting`: the rules' own check of a listing or an item, beside the AI's
 */
const BY_NAME = ['tasks', 'schedule', 'events', 'cases', 'flaggable', 'vetting'];

/**
 * What a topic may hand in one of. Each `on…` is `(tx, change)`, and runs in its cause's transaction.
 * - `personal`: its part in exporting and deleting a person
 * - `onJoin`: a number gets an account
 * - `onBlock`, `onSuspend`: a block or a suspension, or its lifting
 * - `onCreate`, `onEdit`, `onLive`, `onRemove`: these steps in the life of a listing or an item
 * - `onRegisterChange`: a report enters or leaves the fraud register
 */
const HOOKS = [
  'personal',
  'onJoin',
  'onBlock',
  'onSuspend',
  'onCreate',
  'onEdit',
  'onLive',
  'onRemove',
  'onRegisterChange',
];

/** Gives `core` with every service added, and `handedIn`, which is complete once all are built. */
export const assembleTopics = (topics, core) => {
  const handedIn = Object.fromEntries([...BY_NAME, ...HOOKS].map((kind) => [kind, {}]));
  const parts = { ...core, handedIn };
  const routes = [];

  for (const [name, build] of Object.entries(topics)) {
    const topic = build(parts);
    parts[name] = topic.service;
    if (topic.routes) routes.push(topic.routes);
    for (const kind of BY_NAME) Object.assign(handedIn[kind], topic[kind]);
    for (const kind of HOOKS) if (topic[kind]) handedIn[kind][name] = topic[kind];
  }
  return { parts, routes };
};
