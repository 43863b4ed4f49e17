<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover"
    />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        background: #0a0a0a;
      }
      #root {
        display: flex;
      }
      /* Multi-line fields grow with their text, as they do on phones. */
      textarea {
        field-sizing: content;
      }
      /* A covered screen keeps its size, or its lists would lose their place. Its content is not laid out meanwhile. */
      #root [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
        content-visibility: hidden;
      }
    </style>
  </head>
  <body>
    <noscript>Baby Gear needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
