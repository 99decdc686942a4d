import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { useState } from 'react';
import RichTextEditor from '../../src/components/agreements/RichTextEditor';
import { PartsContext } from '../../src/context/parts';
import EditorFrame from '../../src/platform/phone/EditorFrame';
import { shareFile } from '../../src/platform/phone/shareFile';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const Editing = () => {
  const [body, setBody] = useState('<p>Draft</p>');
  return (
    <PartsContext value={{ EditorFrame }}>
      <RichTextEditor body={body} isEdited onEdit={setBody} />
    </PartsContext>
  );
};

const webView = () => screen.UNSAFE_getByType('WebView');

const pageSays = (message) =>
  act(() => webView().props.onMessage({ nativeEvent: { data: JSON.stringify(message) } }));

/** Gives the list of what the app has sent to the page. */
const openEditor = () => {
  const sent = [];
  const postMessage = (text) => sent.push(JSON.parse(text));
  render(<Editing />, { createNodeMock: () => ({ postMessage }) });
  pageSays({ type: 'ready' });
  pageSays({ type: 'tools', active: ['bold'], unavailable: ['undo'] });
  return sent;
};

test('the page carries its own script, and is given the body once it is ready', () => {
  expect(openEditor()).toEqual([{ type: 'load', body: '<p>Draft</p>' }]);
  const { html } = webView().props.source;
  expect(html.includes('ProseMirror')).toBe(true);
  expect(html.match(/<\/?script[^>]*>|<!--/g)).toEqual(['<script>', '</script>']);
});

test("the toolbar shows the page's state and sends it commands", () => {
  const sent = openEditor();
  expect(screen.getByRole('switch', { name: 'Bold' })).toBeChecked();
  expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
  fireEvent.press(screen.getByRole('switch', { name: 'Italic' }));
  expect(sent.at(-1)).toEqual({ type: 'run', command: 'italic' });
});

test('every address comes to the app, which refuses all but the page itself', () => {
  openEditor();
  const { originWhitelist, onShouldStartLoadWithRequest: mayLoad } = webView().props;
  expect(originWhitelist).toEqual(['*']);
  const urls = ['about:blank', 'https://example.test', 'upi://pay', 'tel:100', 'data:text/html,x'];
  expect(urls.filter((url) => mayLoad({ url }))).toEqual(['about:blank']);
});

test.each(['onContentProcessDidTerminate', 'onRenderProcessGone'])(
  'after %s, a new WebView is given the last edit',
  (death) => {
    const sent = openEditor();
    pageSays({ type: 'edit', body: '<p>Edited</p>' });
    const dead = webView();
    act(() => dead.props[death]({ nativeEvent: {} }));
    expect(webView() === dead).toBe(false);
    pageSays({ type: 'ready' });
    expect(sent.at(-1)).toEqual({ type: 'load', body: '<p>Edited</p>' });
  },
);

test('text is written to a file before it is shared, and the next share erases it', async () => {
  const shared = [];
  shareAsync.mockImplementation(async (uri, options) =>
    shared.push({ uri, ...options, text: await new File(uri).text() }),
  );
  const bytes = new Uint8Array(new TextEncoder().encode('₹25,000'));
  await shareFile({ name: 'a.txt', mimeType: 'text/plain', bytes });
  expect(shared).toEqual([
    { uri: expect.stringMatching(/^file:\/\/.*a\.txt$/), mimeType: 'text/plain', text: '₹25,000' },
  ]);

  await shareFile({ name: 'b.pdf', mimeType: 'application/pdf', bytes });
  expect(shared.map(({ uri }) => new File(uri).exists)).toEqual([false, true]);
});
