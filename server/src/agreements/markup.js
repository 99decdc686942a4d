import sanitizeHtml from 'sanitize-html';
import { DISCLAIMER, EMPTY_BODY } from '../../../rules/agreements.js';
import { invalid } from '../core/errors.js';
import { blocksOf } from './blocks.js';

const ESCAPES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '\n': '<br />' };

const markupOf = (value) => {
  if (Array.isArray(value)) return value.map(markupOf).join('');
  return value.markup ?? String(value).replace(/[&<>\n]/g, (character) => ESCAPES[character]);
};

/**
 * A template tag that gives `{markup}`. What is put into it stays text, unless it is itself from
 * this tag. A template's own line breaks and indentation are left out.
 */
export const rich = (strings, ...values) => ({
  markup: String.raw(
    { raw: strings.map((string) => string.replace(/\n */g, '')) },
    ...values.map(markupOf),
  ),
});

export const disclaimer = rich`<p><em>${DISCLAIMER}</em></p>`;

// What the editor can make, and nothing else.
const ALLOWED = {
  allowedTags: ['h1', 'h2', 'h3', 'p', 'br', 'strong', 'em', 'b', 'i', 'ul', 'ol', 'li'],
  allowedAttributes: { ol: ['start'] },
  transformTags: {
    div: 'p',
    h4: 'h3',
    h5: 'h3',
    h6: 'h3',
    ol: (tagName, { start }) => ({ tagName, attribs: /^\d{1,4}$/.test(start) ? { start } : {} }),
  },
};

/** A body as it is stored: safe to show, and with the disclaimer whatever was edited. */
export const bodyToKeep = (body) => {
  const safe = sanitizeHtml(body, ALLOWED);
  if (blocksOf(safe).length === 0) throw invalid({ body: EMPTY_BODY });
  return safe.includes(DISCLAIMER) ? safe : disclaimer.markup + safe;
};
