const { expect, test: base } = require('@playwright/test');
const { startLocalServer } = require('./localServer');

// Chromium's own remarks about drawing without a graphics card.
const SOFTWARE_RENDERING = /GL Driver Message|software WebGL/;

/** Runs in the page. A browser shows text that is outside a `Text`, and a phone refuses it. */
function reportStrayText() {
  new MutationObserver(() => {
    const stray = document.evaluate(
      '//*[@id="root"]//div[not(@dir)][text()]',
      document,
      null,
      XPathResult.FIRST_ORDERED_NODE_TYPE,
    ).singleNodeValue;
    if (stray) {
      console.error(`Text outside a Text: ${stray.textContent}`);
    }
  }).observe(document, { childList: true, subtree: true });
}

/** Collects console errors and warnings, and requests to any other host. */
function watchForFaults(context, origin) {
  const faults = [];
  context.on('weberror', fault => faults.push(fault.error().message));
  context.on('console', message => {
    if (
      ['error', 'warning'].includes(message.type()) &&
      !SOFTWARE_RENDERING.test(message.text())
    ) {
      faults.push(message.text());
    }
  });
  context.on('request', request => {
    const url = new URL(request.url());
    if (url.protocol.startsWith('http') && url.origin !== origin) {
      faults.push(`Request to ${url}`);
    }
  });
  return faults;
}

const test = base.extend({
  server: [
    async ({}, provide) => {
      const server = await startLocalServer();
      await provide(server);
      server.stop();
    },
    { scope: 'worker' },
  ],

  baseURL: ({ server }, provide) => provide(server.origin),

  // Any fault fails the test. One that provokes a fault takes it off this list.
  faults: [
    async ({ context, server }, provide) => {
      const faults = watchForFaults(context, server.origin);
      await context.addInitScript(reportStrayText);
      await provide(faults);
      expect(faults).toEqual([]);
    },
    { auto: true },
  ],
});

module.exports = { expect, test, watchForFaults };
