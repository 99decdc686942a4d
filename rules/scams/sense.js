// Works out what a sentence's words are doing. Each step looks only a few words around.
const MONEY = ['money', 'sum', 'advance', 'fee'];
const ACTS = ['pay', 'send', 'tell', 'scan', 'approve', 'receive', 'pin'];
const DENIABLE = new Set([
  ...MONEY,
  ...ACTS,
  'need',
  'see',
  'meet',
  'arrived',
  'courier',
  'warning',
  'seen',
  'inPerson',
  'hold',
  'pressPay',
]);

export const means = (term, concepts) =>
  term.concepts.some((concept) => concepts.includes(concept));

/** The terms of the same clause, up to `back` before `terms[at]` and `ahead` after it. */
const around = (terms, at, back, ahead) =>
  terms
    .slice(Math.max(0, at - back), at + ahead + 1)
    .filter((term) => term !== terms[at] && term.clause === terms[at].clause);

const anyMeans = (terms, concepts) => terms.some((term) => means(term, concepts));

const recast = (term, recastOne) => {
  term.concepts = term.concepts.map(recastOne);
};

/** "Never share" and "share mat karo" both turn `tell` into `not-tell`. */
const applyDenials = (terms) => {
  const deny = (term) =>
    recast(term, (concept) => (DENIABLE.has(concept) ? `not-${concept}` : concept));
  terms.forEach(({ concepts }, at) => {
    if (concepts.includes('not')) around(terms, at, 0, 6).forEach(deny);
    if (concepts.includes('notThat')) around(terms, at, 3, 2).forEach(deny);
  });
};

const isSpeakersOwn = (terms, at) => {
  const earlier = around(terms, at, 5, 0);
  const subject = earlier.filter((term) => means(term, ['self', 'you'])).pop();
  if (subject) return means(subject, ['self']);
  // "The bank will send a code" asks for nothing, but "the money will come" is a promise.
  if (anyMeans(earlier, ['will']) && means(terms[at], ['pay', 'send', 'tell'])) return true;
  return anyMeans(around(terms, at, 0, 2), ['selfAfter']);
};

/** What a verb of paying amounts to: the speaker's `offer`, or a `demand` on the reader. */
const paymentIn = (terms, at, isOwn) => {
  const beside = around(terms, at, 3, 4);
  const namesMoney = anyMeans(beside, MONEY);
  const namesRent = anyMeans(beside, ['rent']) && !anyMeans([terms[at], ...beside], ['advance']);
  const isPayment = means(terms[at], ['pay']) || namesMoney || namesRent;
  if (!isPayment || anyMeans(beside, ['dues'])) return [];
  // "Send me the deposit details"
  if (!means(terms[at], ['pay']) && anyMeans(around(terms, at, 0, 7), ['details'])) return [];
  if (isOwn) return [namesRent ? 'rentOffer' : 'offer'];
  return [namesRent ? 'rentDemand' : 'demand'];
};

const applyRoles = (terms) =>
  terms.forEach((term, at) => {
    if (term.concepts.length === 0) return;
    const isOwn = means(term, ACTS) && isSpeakersOwn(terms, at);
    if (means(term, ['pay', 'send', 'need'])) {
      term.concepts = [...term.concepts, ...paymentIn(terms, at, isOwn)];
    }
    if (isOwn) recast(term, (concept) => (ACTS.includes(concept) ? `own-${concept}` : concept));
  });

/** "Rent 9000" and "electricity charges" are the ordinary costs of a home. */
const applyPrices = (terms) =>
  terms.forEach((term, at) => {
    if (means(term, ['sum', 'fee']) && anyMeans(around(terms, at, 3, 1), ['rent', 'dues'])) {
      term.concepts = ['price'];
    }
  });

const dropPayments = (terms) => {
  for (const term of terms) if (means(term, [...MONEY, 'demand'])) term.concepts = [];
};

const isEnquiry = ({ terms, isQuestion }) =>
  anyMeans(terms, ['enquiry']) || (isQuestion && !anyMeans(terms, ['you']));

const isWarning = (sentence) => !sentence.isQuestion && anyMeans(sentence.terms, ['warning']);

// "He wants a gate pass fee. It's a scam."
const isVerdict = (sentence) => sentence?.terms.length <= 5 && isWarning(sentence);

/** The terms that the writer means: not denied, only asked about, or part of a warning. */
export const meantTermsOf = (sentences) => {
  for (const sentence of sentences) {
    for (const apply of [applyDenials, applyRoles, applyPrices]) apply(sentence.terms);
    if (isEnquiry(sentence)) dropPayments(sentence.terms);
  }
  return sentences
    .filter((sentence, at) => !isWarning(sentence) && !isVerdict(sentences[at + 1]))
    .flatMap(({ terms }) => terms);
};
