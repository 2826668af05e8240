<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="/app/manifest.webmanifest" />
    <link rel="icon" href="/app/icons/favicon.png" />
    <link rel="apple-touch-icon" href="/app/icons/touch.png" />
    <meta name="apple-mobile-web-app-status-bar-style" content="black" />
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
      /* Sheets are fixed to the body and not to the window, so they too end where the keyboard begins. */
      body {
        position: fixed;
        top: 0;
        width: 100%;
        margin: 0;
        overflow: hidden;
        transform: translateZ(0);
      }
      input,
      textarea {
        scroll-margin-top: 3rem;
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
    <div id="splash" aria-hidden="true">Наш дом</div>
    <div id="root"></div>
  </body>
</html>
