<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Sign in · Car stand-in</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="../../look.css" />
  </head>
  <body>
    <main class="consent">
      <p class="eyebrow">Car stand-in</p>
      <h1>Let EV Telemetry read your cars?</h1>
      <p class="quiet">
        This page plays the car maker’s sign-in on your own computer. The cars
        are simulated, so there is no password.
      </p>
      <form method="post" class="stack">
        <section class="card">
          <h2>The app will be able to</h2>
          <ul>
            <li>read range, charging, climate and tires</li>
            <li>wake a car when you ask it to</li>
          </ul>
          {{#asksLocation}}
          <label class="check">
            <input type="checkbox" name="shareLocation" checked />
            Share vehicle location
          </label>
          {{/asksLocation}}
        </section>
        <button name="answer" value="allow" class="filled">Allow</button>
        <button name="answer" value="deny">Deny</button>
      </form>
    </main>
  </body>
</html>
