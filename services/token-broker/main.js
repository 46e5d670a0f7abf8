const { createBroker } = require('./dist/createBroker');
const { readSettings } = require('./dist/settings');

async function main() {
  const settings = readSettings(process.env);
  const broker = await createBroker(settings);
  // Calls in flight finish first: an owner whose reply is lost has spent their refresh token.
  await broker.enableShutdownHooks().listen(settings.port, settings.host);
  console.log(`Token broker: ${await broker.getUrl()}`);
}

main().catch(error => {
  console.error(`The broker did not start.\n${error.message}`);
  process.exit(1);
});
