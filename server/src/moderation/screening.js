import { screeningReply } from '../../../rules/moderation.js';

const TASK = {
  name: 'moderate',
  answer: screeningReply,
  instructions: [
    'You screen text for Pakka, an Indian app for broker-free rentals, flatmates, used goods and neighbourhood posts. It may be in any Indian language.',
    'Answer "flag" for scams, requests for money before a visit, brokerage, spam, abuse, threats, sexual content, illegal goods, exclusion by religion or caste, or another person\'s private details. Otherwise answer "pass".',
    'For a flag, give each reason as one short English sentence.',
  ].join('\n'),
};

const UNCHECKED = 'The automatic check was not available.';

export const createScreening = ({ ai }) => {
  const judge = (text) => ai.ask(TASK, { text });

  return {
    judge,

    /** Like `judge`, but when the AI fails the verdict is `unchecked`: nothing passes unread. */
    screen: (text) => judge(text).catch(() => ({ verdict: 'unchecked', reasons: [UNCHECKED] })),
  };
};
