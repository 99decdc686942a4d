import * as z from 'zod';
import { personReply } from './accounts.js';
import {
  areaKey,
  fromText,
  oneOf,
  optional,
  paragraph,
  timestamp,
  uploads,
  uuid,
} from './fields.js';
import { VISIBILITIES } from './flags.js';
import { withAreaName } from './neighbourhood.js';
import { pageQuery } from './paging.js';
import { cleanLine } from './text.js';

export const MAX_POST_IMAGES = 4;
export const MAX_TAGS = 5;
const MAX_TAG_LENGTH = 30;

/** Offered when posting and filtering. Any other tag may be typed. */
export const COMMON_TAGS = ['alert', 'ask', 'events', 'food', 'lost', 'power', 'traffic', 'water'];

export const cleanTag = (text) => cleanLine(text.replace(/[#＃]/g, '').toLowerCase());

/** The tags in a line such as "#water #Metro, stray dogs". */
export const splitTags = (text) =>
  text
    .split(/[#＃,;\n]/)
    .map(cleanTag)
    .filter(Boolean);

const tag = fromText(
  cleanTag,
  z
    .string('Write a tag as text.')
    .max(MAX_TAG_LENGTH, `Keep a tag to ${MAX_TAG_LENGTH} characters.`),
);

export const postInput = z.object({
  areaKey,
  text: paragraph({ missing: 'Write something for your neighbours.', max: 2000 }),
  images: uploads({ max: MAX_POST_IMAGES }).default([]),
  tags: z
    .array(tag, 'Give the tags as a list.')
    .overwrite((tags) => [...new Set(tags)].filter(Boolean))
    .max(MAX_TAGS, `Use at most ${MAX_TAGS} tags.`)
    .default([]),
});

/** The form has tags to tap and a line to type others in. */
export const postFormInput = z.preprocess(
  ({ tags, typedTags, ...rest }) => ({ ...rest, tags: [...tags, ...splitTags(typedTags)] }),
  withAreaName(postInput),
);

export const commentInput = z.object({
  text: paragraph({ missing: 'Write a comment first.', max: 1000 }),
});

export const feedQuery = pageQuery.extend({ areaKey: optional(areaKey), tag: tag.optional() });

const writtenReply = z.object({
  id: uuid,
  authorId: uuid,
  author: personReply,
  text: z.string(),
  createdAt: timestamp,
});

export const likesReply = z.object({ likeCount: z.number(), isLiked: z.boolean() });

export const postReply = writtenReply.extend({
  ...likesReply.shape,
  areaKey: z.string(),
  areaName: z.string().nullable(),
  images: z.array(z.string()),
  tags: z.array(z.string()),
  commentCount: z.number(),
  status: oneOf(VISIBILITIES),
  removalReason: z.string().nullable(),
});

export const commentReply = writtenReply.extend({ postId: uuid });
