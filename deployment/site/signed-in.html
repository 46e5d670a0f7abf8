<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <meta name="referrer" content="no-referrer" />
    <meta name="robots" content="noindex" />
    <link rel="icon" href="data:," />
    <title>Back to EV Telemetry</title>
    <style>
      main {
        max-width: 24rem;
        margin: 20vh auto 0;
        padding: 0 8px;
        font:
          1rem/1.45 system-ui,
          sans-serif;
        text-align: center;
      }
      a {
        display: block;
        padding: 14px;
        border-radius: 26px;
        background: #2c6e49;
        color: #ffffff;
        font-weight: 600;
        text-decoration: none;
      }
    </style>
  </head>
  <body>
    <main>
      <h1>Back to the app</h1>
      <p>If it does not open by itself, use the button.</p>
      <a href="evtelemetry://signed-in">Open EV Telemetry</a>
    </main>
    <script>
      const link = document.querySelector('a');
      link.href += location.search;
      // Takes the code out of the address bar and the Back list.
      history.replaceState(null, '', location.pathname);
      location.replace(link.href);
    </script>
  </body>
</html>
