<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>%WEB_TITLE%</title>
    <style>
      html {
        color-scheme: dark;
        background: #0b0f19;
        scrollbar-color: #374151 transparent;
      }
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
        flex: 1;
      }
      /* A covered screen keeps its layout. Without one, a list finds every row 0 high and draws them all. */
      [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden !important;
      }
      #splash {
        position: fixed;
        inset: 0;
        display: grid;
        place-content: center;
        color: #34d399;
        font:
          600 1.75rem system-ui,
          sans-serif;
      }
    </style>
  </head>
  <body>
    <noscript>Включите JavaScript. Turn on JavaScript to use this app.</noscript>
    <div id="splash" aria-hidden="true">%WEB_TITLE%</div>
    <div id="root"></div>
  </body>
</html>
