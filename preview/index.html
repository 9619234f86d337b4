<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <meta name="demo-run" content="DEMO_RUN" />
    <link rel="icon" href="/icon.svg" />
    <link rel="stylesheet" href="./office/office.css" />
    <title>Approvals and requests: demo</title>
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./office/main.tsx"></script>
  </body>
</html>
