<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="color-scheme" content="light dark" />
    <meta name="referrer" content="no-referrer" />
    <link rel="icon" href="data:," />
    <title>Back to EV Telemetry</title>
  </head>
  <body>
    <p>You can close this window.</p>
    <script>
      new BroadcastChannel('sign-in').postMessage(location.href);
    </script>
  </body>
</html>
