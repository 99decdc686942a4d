/* global require */
import { useImperativeHandle, useReducer, useRef, useState } from 'react';
import { WebView } from 'react-native-webview';
import { editorPage } from '../../editor/page';

// Read when an editor opens, not when the app starts.
const readPage = () => ({
  html: editorPage(`<script>${require('../../editor/dist/pageScript.json')}</script>`),
});

// An address outside this list would go to the system unasked, so all come to us to be refused.
const EVERY_ORIGIN = ['*'];
const isThePageItself = ({ url }) => url === 'about:blank';

const EditorFrame = ({ ref, onMessage }) => {
  const webView = useRef(null);
  const [source] = useState(readPage);
  // A WebView whose process has died cannot be used again.
  const [life, startAgain] = useReducer((count) => count + 1, 0);
  useImperativeHandle(ref, () => ({ post: (text) => webView.current.postMessage(text) }));

  return (
    <WebView
      key={life}
      ref={webView}
      source={source}
      originWhitelist={EVERY_ORIGIN}
      onShouldStartLoadWithRequest={isThePageItself}
      onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
      onContentProcessDidTerminate={startAgain}
      onRenderProcessGone={startAgain}
      dataDetectorTypes={['none']}
      keyboardDisplayRequiresUserAction={false}
    />
  );
};

export default EditorFrame;
