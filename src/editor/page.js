import { colors, space } from '../theme';

/** The editor's page, around the tag that brings in its script. */
export const editorPage = (scriptTag) => `<!doctype html>
<html lang="en-IN">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Agreement</title>
    <style>
      body {
        background: ${colors.white};
        caret-color: ${colors.action};
        color: ${colors.ink};
        font: 16px/1.6 Georgia, 'Noto Serif', 'Times New Roman', serif;
        margin: 0;
      }
      .tiptap {
        box-sizing: border-box;
        min-height: 100vh;
        outline: none;
        padding: 4px ${space.gutter}px 96px;
      }
      h1, h2, h3 { line-height: 1.3; margin: 22px 0 8px; }
      h1 { font-size: 22px; }
      h2 { font-size: 19px; }
      h3 { font-size: 17px; }
      p { margin: 10px 0; }
      ol, ul { padding-left: 30px; }
    </style>
  </head>
  <body><main></main>${scriptTag}</body>
</html>`;
