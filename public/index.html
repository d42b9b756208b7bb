<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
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
        background: #f0f7ff;
        color: #1e293b;
      }
      #root {
        display: flex;
      }
      /* Lines are fitted to the window's width, so scroll bars take none of it, as on a phone. */
      @media (max-width: 740px) {
        * {
          scrollbar-width: none;
        }
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #1a1a2e;
          color: #ffffff;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Maths Tutor needs JavaScript. Turn it on and reload this page.</noscript>
    <div id="root"></div>
  </body>
</html>
