// Runs inside the editor's page, in a WebView or a sandboxed frame. The app sends `load {body}`
// and `run {command}`, and hears `ready`, `edit {body}` and `tools {active, unavailable}`.
/* global window, document */
import { createDocument, Editor } from '@tiptap/core';
import StarterKit from '@tiptap/starter-kit';

const send = (message) =>
  window.ReactNativeWebView
    ? window.ReactNativeWebView.postMessage(JSON.stringify(message))
    : window.parent.postMessage(JSON.stringify(message), '*');

// Each of the toolbar's formats: Tiptap's command, then the mark or node that it toggles.
const FORMATS = {
  bold: ['toggleBold', 'bold'],
  italic: ['toggleItalic', 'italic'],
  heading: ['toggleHeading', 'heading', { level: 2 }],
  subheading: ['toggleHeading', 'heading', { level: 3 }],
  bullets: ['toggleBulletList', 'bulletList'],
  numbers: ['toggleOrderedList', 'orderedList'],
};

// Nothing can be typed or pasted that saving would strip.
const extensions = [
  StarterKit.configure({
    heading: { levels: [1, 2, 3] },
    blockquote: false,
    code: false,
    codeBlock: false,
    horizontalRule: false,
    link: false,
    strike: false,
    trailingNode: false,
    underline: false,
  }),
];

const reportTools = ({ editor }) =>
  send({
    type: 'tools',
    active: Object.keys(FORMATS).filter((name) => editor.isActive(...FORMATS[name].slice(1))),
    unavailable: ['undo', 'redo'].filter((name) => !editor.can()[name]()),
  });

let editor;

const open = (content) =>
  new Editor({
    element: document.querySelector('main'),
    content,
    extensions,
    editorProps: {
      attributes: { role: 'textbox', 'aria-multiline': 'true', 'aria-label': 'Agreement text' },
    },
    onCreate: reportTools,
    onTransaction: reportTools,
    onUpdate: () => send({ type: 'edit', body: editor.getHTML() }),
  });

const HANDLERS = {
  load: ({ body }) => {
    editor ??= open(body);
    // Left alone if it reads the same, so that a save does not move the caret.
    const [given, shown] = [body, editor.getHTML()].map((html) =>
      createDocument(html, editor.schema),
    );
    if (!given.eq(shown)) editor.commands.setContent(given, { emitUpdate: false });
  },

  run: ({ command }) => {
    const [method, , attributes] = FORMATS[command] ?? [command];
    editor.chain().focus()[method](attributes).run();
  },
};

const receive = ({ data, source }) => {
  if (source && source !== window.parent) return;
  const message = JSON.parse(data);
  HANDLERS[message.type](message);
};

// Captured, because Android's WebView sends to the document and the others to the window.
window.addEventListener('message', receive, { capture: true });
send({ type: 'ready' });
