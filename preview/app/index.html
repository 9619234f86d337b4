<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <meta name="demo-run" content="DEMO_RUN" />
    <link rel="icon" href="/icon.svg" />
    <title>Approvals and requests</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* On a phone, a covered screen stays laid out. The web navigator would discard that. */
      #root [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        content-visibility: hidden;
        pointer-events: none;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
