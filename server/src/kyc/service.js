import {
  firstSubmissionInput,
  submissionInput,
  submissionReply,
  withPropertyDoc,
} from '../../../rules/kyc.js';
import { links } from '../../../rules/links.js';
import { dateInIndia } from '../../../rules/time.js';
import { conflict, validated } from '../core/errors.js';
import * as queries from './queries.js';

const APPROVED = {
  id: { title: 'Your ID is verified', body: 'You can now sell things and look for a flatmate.' },
  landlord: { title: 'You are a verified landlord', body: 'You can now publish your rentals.' },
};

/** The ID and selfie to judge by. Property documents alone are judged beside the approved ones. */
const identityFor = (input, approved) => {
  const addsDocumentsOnly =
    approved && !input.idImagePath && !input.selfiePath && input.name === approved.name;
  validated(addsDocumentsOnly ? withPropertyDoc(submissionInput) : firstSubmissionInput, input);
  const { idImagePath, selfiePath } = addsDocumentsOnly ? approved : input;
  return { idImagePath, selfiePath };
};

export const createKyc = ({ db, clock, accounts, media, moderation, notifications }) => {
  const approve = async (tx, user, { name, propertyDocPaths }) => {
    const level = propertyDocPaths.length > 0 ? 'landlord' : 'id';
    // Submissions add up: a new ID leaves an earlier property check, and its date, standing.
    const keepsBadge = level === 'id' && user.badge?.level === 'landlord';
    const badge = keepsBadge ? user.badge : { level, verifiedOn: dateInIndia(clock.now()) };
    await accounts.update(tx, user.id, {
      name,
      badge,
      kycStatus: 'approved',
      kycRejectReason: null,
    });
    return APPROVED[level];
  };

  const reject = async (tx, user, { reviewerNote }) => {
    if (!user.badge) {
      await accounts.update(tx, user.id, { kycStatus: 'rejected', kycRejectReason: reviewerNote });
    }
    return { title: "We couldn't approve your documents", body: reviewerNote };
  };

  return {
    state: async ({ id }) => {
      const [user, [latest = null]] = await Promise.all([
        accounts.find(db, id),
        queries.listSubmissions(db, id),
      ]);
      return {
        status: user.kycStatus,
        rejectReason: user.kycRejectReason,
        badge: user.badge,
        latest,
      };
    },

    submit: async (tx, { id: userId }, input) => {
      const user = await accounts.lockActive(tx, userId);
      const earlier = await queries.listSubmissions(tx, userId);
      if (earlier.some(({ status }) => status === 'pending')) {
        throw conflict('already_pending', 'Your documents are already under review.');
      }

      const name = input.name ?? user.name;
      const approved = earlier.find(({ status }) => status === 'approved');
      const fields = {
        ...identityFor({ ...input, name }, approved),
        propertyDocPaths: input.propertyDocPaths,
      };
      const submission = await queries.insertSubmission(tx, {
        ...fields,
        userId,
        name,
        submittedAt: clock.now(),
      });
      const { id } = submission;
      await media.attach(tx, {
        recordId: id,
        ownerId: userId,
        fields,
        purpose: 'kyc',
        audience: 'staff',
      });
      await moderation.open(tx, { kind: 'kyc', targetId: id, subjectId: userId });
      if (!user.badge) {
        await accounts.update(tx, userId, { kycStatus: 'pending', kycRejectReason: null });
      }
      return submission;
    },

    reviewCase: {
      lock: (tx, { subjectId }) => accounts.lock(tx, subjectId),

      describe: async (tx, { targetId }) =>
        submissionReply.parse(await queries.findSubmission(tx, targetId)),

      decide: async (tx, { targetId, subjectId }, { approved, note }) => {
        const user = await accounts.lock(tx, subjectId);
        const submission = await queries.updateSubmission(tx, targetId, {
          status: approved ? 'approved' : 'rejected',
          reviewerNote: approved ? null : note,
          reviewedAt: clock.now(),
        });
        const notice = await (approved ? approve : reject)(tx, user, submission);
        await notifications.send(tx, user.id, { ...notice, link: links.kyc });
      },
    },
  };
};
