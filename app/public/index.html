<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="only light" />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="/app/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/app/icon-180.png" />
    <script src="/app/start.js" defer></script>
    <style>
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
      }
      /* The splash, until the script has drawn something. */
      #root:empty {
        background: #2819b3;
      }
      /* Shown over a splash only: at once when start.js sees an error, and after a long wait without any script. */
      #not-started {
        display: none;
        visibility: hidden;
        animation: reveal 0s 15s forwards;
        position: fixed;
        inset: 0;
        overflow: auto;
        place-content: center;
        justify-items: center;
        gap: 16px;
        padding: 24px;
        background: #2819b3;
        color: #fff;
        font:
          16px/1.45 system-ui,
          sans-serif;
        text-align: center;
      }
      #root:empty + #not-started {
        display: grid;
      }
      /* On its own, because a browser without :has() drops the whole rule. */
      #root:has(#splash) + #not-started {
        display: grid;
      }
      @keyframes reveal {
        to {
          visibility: visible;
        }
      }
      #not-started[role='alert'] {
        visibility: visible;
      }
      #not-started * {
        margin: 0;
      }
      #not-started h1 {
        font-size: 25px;
        line-height: 1.25;
      }
      #not-started a {
        padding: 14px 48px;
        border-radius: 10px;
        background: #fff;
        color: #2819b3;
        font-weight: 600;
        text-decoration: none;
      }
    </style>
  </head>
  <body>
    <noscript>Frontline Ideas needs JavaScript.</noscript>
    <div id="root"></div>
    <div id="not-started">
      <h1>Frontline Ideas is slow to start</h1>
      <p>Check your connection. Your unsent work is kept.</p>
      <a href="">Reload</a>
    </div>
  </body>
</html>
