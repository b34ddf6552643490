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
    </style>
  </head>
  <body>
    <noscript>Frontline Ideas needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
