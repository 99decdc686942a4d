import { useEffect, useImperativeHandle, useRef } from 'react';
import { editorPage } from '../../editor/page';

// The page inherits the server's content policy, which allows no inline script.
const PAGE = editorPage('<script src="/dist/editor.js"></script>');

/** Sandboxed with no origin, so nothing in an agreement can reach the app or its tokens. */
const EditorFrame = ({ ref, onMessage }) => {
  const frame = useRef(null);
  useImperativeHandle(ref, () => ({
    post: (text) => frame.current.contentWindow.postMessage(text, '*'),
  }));

  useEffect(() => {
    const receive = ({ source, data }) =>
      source === frame.current?.contentWindow && onMessage(data);
    window.addEventListener('message', receive);
    return () => window.removeEventListener('message', receive);
  }, [onMessage]);

  return (
    <iframe
      ref={frame}
      title="Agreement editor"
      sandbox="allow-scripts"
      srcDoc={PAGE}
      style={{ border: 0, flex: 1 }}
    />
  );
};

export default EditorFrame;
