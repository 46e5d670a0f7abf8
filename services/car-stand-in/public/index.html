<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Simulated cars · EV Telemetry</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="look.css" />
    <link rel="stylesheet" href="control.css" />
    <script type="module" src="control.js"></script>
  </head>
  <body>
    <main>
      <header class="stack">
        <p class="eyebrow">Car stand-in</p>
        <h1>Simulated cars</h1>
        <p class="quiet">
          Choose “Connect car” in the app, change a car here, then press Refresh
          there. This page never disturbs a car by looking at it.
        </p>
        <p id="stopped" class="failed" role="alert" hidden>
          The stand-in is not answering. Start it again and this page carries
          on.
        </p>
      </header>

      <div id="cars" class="columns"></div>

      <section class="card">
        <div class="spread">
          <h2 id="log-title">Requests</h2>
          <button data-send="DELETE log">Clear log</button>
        </div>
        <p id="tally" class="quiet"></p>
        <div
          id="log"
          class="log"
          role="region"
          aria-labelledby="log-title"
          tabindex="0"
          hidden
        >
          <table>
            <thead>
              <tr>
                <th>Time</th>
                <th>Call</th>
                <th>Reply</th>
                <th>Car</th>
              </tr>
            </thead>
            <tbody></tbody>
          </table>
        </div>
      </section>

      <div class="columns">
        <form id="fault" class="card">
          <h2>Make calls fail</h2>
          <label for="kind" class="quiet">Call</label>
          <select id="kind" name="kind">
            <option value="state">State</option>
            <option value="data">Data</option>
            <option value="wake">Wake</option>
            <option value="list">List of cars</option>
            <option value="token">Token</option>
          </select>
          <label for="status" class="quiet">Reply</label>
          <select id="status" name="status">
            <option value="401">401 Token refused</option>
            <option value="402">402 Payment required</option>
            <option value="403">403 Missing scope</option>
            <option value="404">404 No such car</option>
            <option value="405">405 In service</option>
            <option value="408">408 Car unreachable</option>
            <option value="412">412 App not registered</option>
            <option value="423">423 Account locked</option>
            <option value="424">424 Bad reply upstream</option>
            <option value="429" selected>429 Too many requests</option>
            <option value="451">451 Blocked by privacy rules</option>
            <option value="503">503 Service unavailable</option>
            <option value="540">540 Error in the car</option>
          </select>
          <div class="buttons">
            <button name="once">Fail once</button>
            <button>Keep failing</button>
            <button
              type="button"
              data-send="DELETE faults"
              data-done="Calls succeed again."
            >
              Stop failing
            </button>
          </div>
        </form>

        <section class="card">
          <h2>Serve a recorded reply</h2>
          <label for="recording" class="quiet">
            A JSON file with one list, state or data reply. It is served byte
            for byte, and its car joins the account.
          </label>
          <input id="recording" type="file" accept=".json,application/json" />
          <div class="buttons">
            <button
              data-send="DELETE recordings"
              data-done="Replies are simulated again."
            >
              Stop serving recordings
            </button>
          </div>
        </section>

        <section class="card">
          <h2>Account</h2>
          <p class="quiet">
            The app renews an expired token by itself. After access is revoked
            it asks the owner to reconnect.
          </p>
          <div class="buttons">
            <button
              data-send="POST account/expire"
              data-done="Access tokens have expired."
            >
              Expire tokens
            </button>
            <button
              data-send="POST account/revoke"
              data-done="Access is revoked."
            >
              Revoke access
            </button>
            <button
              data-send="POST account/withdraw-location"
              data-done="Location is withdrawn until the next sign-in."
            >
              Withdraw location
            </button>
          </div>
          <div class="buttons">
            <button
              data-send="POST reset"
              data-done="Everything is as it was at the start."
            >
              Reset everything
            </button>
          </div>
        </section>
      </div>
      <p id="notice" role="status"></p>
    </main>

    <template id="car">
      <section class="card">
        <div class="spread">
          <h2 data-text="name"></h2>
          <span class="state" data-text="state"></span>
        </div>
        <dl>
          <dt>VIN</dt>
          <dd data-text="vin"></dd>
          <dt>Doing</dt>
          <dd data-text="activity"></dd>
          <dt>Battery</dt>
          <dd data-text="battery"></dd>
          <dt>Odometer</dt>
          <dd data-text="odometer"></dd>
          <dt>Tires, psi</dt>
          <dd data-text="tires"></dd>
          <dt>Security</dt>
          <dd data-text="security"></dd>
        </dl>
        <div class="buttons">
          <button data-act="state" value='{"state":"online"}'>Go online</button>
          <button data-act="state" value='{"state":"asleep"}'>Sleep</button>
          <button data-act="state" value='{"state":"offline"}'>
            Go offline
          </button>
        </div>
        <div class="buttons">
          <button data-act="drive">Drive</button>
          <button data-act="charge" value='{"charger":"slow"}'>
            Slow charge
          </button>
          <button data-act="charge" value='{"charger":"fast"}'>
            Fast charge
          </button>
        </div>
        <div class="buttons">
          <button data-act="charge" value='{"startsInS":1800}'>
            Charge in 30 minutes
          </button>
          <button data-act="park">Park and unplug</button>
        </div>
        <div class="buttons">
          <button data-set='{"locked":true}'>Lock</button>
          <button data-set='{"locked":false}'>Unlock</button>
        </div>
        <div class="buttons">
          <button data-set='{"sentry":true}'>Start Sentry</button>
          <button data-set='{"sentry":false}'>Stop Sentry</button>
        </div>
        <div class="buttons">
          <button data-act="skip" value='{"seconds":600}'>
            Skip 10 minutes
          </button>
          <button data-act="skip" value='{"seconds":86400}'>Skip a day</button>
        </div>
        <div class="buttons">
          <button data-act="puncture">Puncture a tire</button>
          <button data-act="repair">Repair tires</button>
        </div>
      </section>
    </template>
  </body>
</html>
