const { button } = require('./owner');

const METRES_PER_DEGREE = 111_195;

/** Runs in the page, and gives it a GPS receiver that reports speeds. */
function fitReceiver() {
  const watches = new Set();
  navigator.geolocation.watchPosition = onFix => watches.add(onFix).size;
  navigator.geolocation.clearWatch = () => watches.clear();

  // The clock is wound back and forward again, so that the drive takes no time and ends now.
  window.receiveFixes = everySecond => {
    const { now } = Date;
    const startMs = now() - everySecond.length * 1000;
    everySecond.forEach((coords, second) => {
      Date.now = () => startMs + (second + 1) * 1000;
      watches.forEach(
        onFix => coords && onFix({ coords, timestamp: Date.now() }),
      );
    });
    Date.now = now;
  };
}

/** Ten winding minutes with three stops and a tunnel: 7.5 km, at up to 100 km/h. */
function windingDrive() {
  let [latitude, longitude] = [0, 0];
  return Array.from({ length: 600 }, (_, atS) => {
    const topMps = [14, 250 / 9, 17][Math.floor(atS / 200)];
    const speed = topMps * Math.abs(Math.sin((Math.PI * atS) / 200));
    const radians = atS / 220 + 0.8 * Math.sin(atS / 24);
    latitude += (speed * Math.cos(radians)) / METRES_PER_DEGREE;
    longitude += (speed * Math.sin(radians)) / METRES_PER_DEGREE;
    const isInTunnel = atS > 325 && atS < 355;
    return isInTunnel ? null : { latitude, longitude, speed, accuracy: 5 };
  });
}

/** Opens the HUD and takes that drive. */
async function takeDrive(page) {
  await page.context().grantPermissions(['geolocation']);
  await page.addInitScript(fitReceiver);
  await page.goto('/hud');
  await page.getByText('Searching for GPS').waitFor();
  await page.evaluate(fixes => window.receiveFixes(fixes), windingDrive());
}

const closeHud = page => button(page, 'Close the HUD').dispatchEvent('click');

module.exports = { closeHud, takeDrive };
