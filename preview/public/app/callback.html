<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="color-scheme" content="light dark" />
    <link rel="icon" href="/icon.svg" />
    <title>Signing in</title>
  </head>
  <body>
    <script>
      new BroadcastChannel('companion-sign-in').postMessage(location.href);
    </script>
  </body>
</html>
