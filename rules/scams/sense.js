// Works out what a sentence's words are doing. Each step looks only a few words around.
const MONEY = ['money', 'sum', 'advance', 'fee'];
const ACTS = ['pay', 'send', 'tell', 'scan', 'approve', 'receive', 'enter'];
const VISITS = ['see', 'meet'];
const VERBS = [...ACTS, ...VISITS, 'pressPay'];
const DENIABLE = new Set([
  ...MONEY,
  ...VERBS,
  ...'need pin address entry arrived courier warning seen inPerson onDelivery hold'.split(' '),
]);

export const means = (term, concepts) =>
  term !== undefined && term.concepts.some((concept) => concepts.includes(concept));

const anyMeans = (terms, concepts) => terms.some((term) => means(term, concepts));

const inClauseOf = (term) => (other) => other.clause === term.clause;

/** Up to `count` terms of the same clause on one side of `terms[at]`, the nearest first. */
const ahead = (terms, at, count) =>
  terms.slice(at + 1, at + 1 + count).filter(inClauseOf(terms[at]));
const behind = (terms, at, count) =>
  terms
    .slice(Math.max(0, at - count), at)
    .filter(inClauseOf(terms[at]))
    .reverse();

const recast = (term, prefix, isRecast) => {
  term.concepts = term.concepts.map((concept) =>
    isRecast(concept) ? `${prefix}-${concept}` : concept,
  );
};

/** A denial reaches one verb, or several joined by "or": "no need to visit pay now" still asks. */
const reachOfDenial = (terms) => {
  const verb = terms.findIndex((term) => means(term, VERBS));
  const isVisit = means(terms[verb], VISITS);
  const endsIt = (term, at) =>
    at > verb &&
    !means(terms[at - 1], ['or']) &&
    // "De dena" is one verb.
    !(means(term, ['send']) && means(terms[at - 1], ACTS)) &&
    (isVisit ? means(term, [...ACTS, ...MONEY, 'hold']) : means(term, VERBS));
  const end = terms.findIndex(
    (term, at) => means(term, ['just']) || (verb >= 0 && endsIt(term, at)),
  );
  return end < 0 ? terms : terms.slice(0, end);
};

const deniedBy = (terms, at) => {
  if (means(terms[at], ['not'])) {
    const isList = anyMeans(ahead(terms, at, 6), ['or']);
    const reach = reachOfDenial(ahead(terms, at, isList ? 10 : 6));
    // In "no sir visit after booking", the "no" is spent on the word after it.
    if (means(terms[at], ['no']) && reach[0]?.concepts.length === 0 && means(reach[1], VERBS))
      return [];
    // "No charge for seeing" denies the charge alone.
    return anyMeans(reach, MONEY) ? reach.filter((term) => !means(term, VISITS)) : reach;
  }
  const earlier = behind(terms, at, 3);
  // "Dikha nahi sakta" has had its verb; "paisa nahi lagega" has it still to come.
  const later = means(earlier[0], [...VERBS, 'need', 'warning']) ? [] : ahead(terms, at, 2);
  return [...reachOfDenial(earlier), ...reachOfDenial(later).filter((term) => !means(term, MONEY))];
};

/** "Never share" and "share mat karo" both turn `tell` into `not-tell`. */
const applyDenials = (terms) =>
  terms.forEach((term, at) => {
    if (!means(term, ['not', 'notThat'])) return;
    for (const denied of deniedBy(terms, at)) recast(denied, 'not', (one) => DENIABLE.has(one));
  });

// In "I am in the army send 2000", the speaker's part has ended before the verb.
const SUBJECT_OR_ITS_END = ['self', 'will', 'they', 'you', 'forces', 'abroad', 'away'];

const isSpeakersOwn = (terms, at) => {
  const [next, afterNext] = ahead(terms, at, 2);
  if (anyMeans([terms[at], next], ['selfAfter'])) return true;
  if (means(next, ['helper']) && means(afterNext, ['selfAfter'])) return true;
  // "Scan karke 500 bhejta hu": the last verb says who does both.
  if (means(next, ['andThen']) && anyMeans(ahead(terms, at, 5), ['selfAfter'])) return true;
  if (means(next, ['me'])) return false;
  const [nearest, before] = behind(terms, at, 6).filter((term) => means(term, SUBJECT_OR_ITS_END));
  if (!means(nearest, ['will', 'they']))
    return means(nearest, ['self']) && behind(terms, at, 3).includes(nearest);
  if (means(nearest, ['self'])) return true;
  if (means(before, ['self', 'you'])) return means(before, ['self']);
  // "The bank will send a code" asks for nothing, but "the money will come" is a promise.
  return !means(terms[at], ['receive']);
};

/**
 * What a verb of paying amounts to: the speaker's `offer`, or a `demand` on the reader. A demand
 * that names the money and wants it sent is also a `command`.
 */
const paymentIn = (terms, at, isOwn) => {
  const beside = [...behind(terms, at, 3), ...ahead(terms, at, 5)];
  const isPaying = means(terms[at], ['pay']);
  const namesRent = anyMeans(beside, ['rent']) && !anyMeans([terms[at], ...beside], ['advance']);
  // "It is 700, send it to this number"
  const namesPayee =
    anyMeans(beside, ['toMe', 'wallet']) &&
    anyMeans(terms.slice(Math.max(0, at - 7), at), ['sum', 'fee']);
  if (
    !(isPaying || namesRent || namesPayee || anyMeans(beside, MONEY)) ||
    anyMeans([...beside, ...ahead(terms, at, 6)], ['dues'])
  )
    return [];
  // "Send me the deposit details"
  if (!isPaying && anyMeans([terms[at - 1], ...ahead(terms, at, 4)], ['details'])) return [];
  if (isOwn) return [namesRent ? 'rentOffer' : 'offer'];
  // "Deposit wapas bhejo" asks for the speaker's own money.
  if (anyMeans(behind(terms, at, 2), ['refund'])) return [];
  if (namesRent) return ['rentDemand'];
  const statesTerms = anyMeans([terms[at], ...ahead(terms, at, 2)], ['owing', 'need']);
  return statesTerms || !anyMeans([terms[at], ...beside], MONEY)
    ? ['demand']
    : ['demand', 'command'];
};

const applyRoles = (terms) =>
  terms.forEach((term, at) => {
    if (term.concepts.length === 0) return;
    const isOwn = means(term, ACTS) && isSpeakersOwn(terms, at);
    if (means(term, ['pay', 'send', 'need'])) {
      term.concepts = [...term.concepts, ...paymentIn(terms, at, isOwn)];
    }
    if (isOwn) recast(term, 'own', (concept) => ACTS.includes(concept));
  });

/** Hindi makes a verb of a noun: "payment karo", "advance abhi kar do". */
const applyHelpers = (terms) =>
  terms.forEach((term, at) => {
    if (!means(term, ['money', 'advance', 'wallet'])) return;
    const verb = ahead(terms, at, 2).find((next) => !means(next, ['urgent', 'first']));
    if (means(verb, ['helper'])) {
      term.concepts = [...term.concepts, means(term, ['wallet']) ? 'send' : 'pay'];
    }
  });

/** "Rent 9000" and "electricity charges" are the ordinary costs of a home. */
const applyPrices = (terms) =>
  terms.forEach((term, at) => {
    if (!means(term, ['sum', 'fee'])) return;
    const beside = [...behind(terms, at, 3), ...ahead(terms, at, 1)];
    if (anyMeans(beside, ['rent', 'dues'])) term.concepts = ['price'];
  });

const STEPS = [applyHelpers, applyDenials, applyRoles, applyPrices];

const ASKED_ABOUT = [...MONEY, 'demand', 'need'];

/** "Do I pay for the pass?" asks for no money, but "can you pay for the pass?" does. */
const dropEnquiries = ({ terms, isQuestion }) => {
  const enquiring = new Set(
    terms.filter((term) => means(term, ['enquiry'])).map(({ clause }) => clause),
  );
  const isAllEnquiry =
    (isQuestion || means(terms[0], ['opensQuestion'])) &&
    (enquiring.size > 0 || !anyMeans(terms, ['you']));
  for (const term of terms) {
    if ((isAllEnquiry || enquiring.has(term.clause)) && means(term, ASKED_ABOUT))
      term.concepts = [];
  }
};

const isWarning = (sentence) => anyMeans(sentence.terms, ['warning']);

// "He wants a gate pass fee. It's a scam."
const isVerdict = (sentence) => sentence?.terms.length <= 5 && isWarning(sentence);

/** The terms that the writer means: not denied, only asked about, or part of a warning. */
export const meantTermsOf = (sentences) => {
  for (const sentence of sentences) {
    for (const apply of STEPS) apply(sentence.terms);
    dropEnquiries(sentence);
  }
  const warns = sentences.some(isWarning);
  const isPartOfWarning = (sentence, at) =>
    isWarning(sentence) ||
    isVerdict(sentences[at + 1]) ||
    anyMeans(sentence.terms, ['they', 'thatOne']);
  return sentences
    .filter((sentence, at) => !(warns && isPartOfWarning(sentence, at)))
    .flatMap(({ terms }) => terms);
};
