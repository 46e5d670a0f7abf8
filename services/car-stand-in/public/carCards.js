const PSI_PER_BAR = 14.5038;
const ACTIVITIES = {
  parked: 'Parked',
  driving: 'Driving',
  slowCharging: 'Slow charging',
  fastCharging: 'Fast charging',
  scheduled: 'Plugged in',
  charged: 'Charged',
};

const holder = document.getElementById('cars');
const template = document.getElementById('car');

export const nameOf = car => car.name || 'Unnamed car';

const miles = (value, decimals) =>
  `${value.toLocaleString('en-US', { minimumFractionDigits: decimals, maximumFractionDigits: decimals })} mi`;

const countdown = seconds =>
  `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;

function activityOf({ activity, sleepsInS, wakesInS, chargesInS }) {
  const doing = ACTIVITIES[activity];
  if (wakesInS) {
    return `${doing}, wakes in ${countdown(wakesInS)}`;
  }
  if (chargesInS) {
    return `${doing}, charges in ${countdown(chargesInS)}`;
  }
  const isIdle = activity === 'parked' || activity === 'charged';
  return isIdle && sleepsInS
    ? `${doing}, sleeps in ${countdown(sleepsInS)}`
    : doing;
}

function fill(card, car) {
  const texts = {
    name: nameOf(car),
    state: car.state,
    vin: car.vin,
    activity: activityOf(car),
    battery: `${Math.round(car.socPct)} % · ${miles(car.rangeMiles, 0)}`,
    odometer: miles(car.odometerMiles, 1),
    security: `${car.locked ? 'Locked' : 'Unlocked'} · Sentry ${car.sentry ? 'on' : 'off'}`,
    tires: Object.values(car.tiresBar)
      .map(bar => (bar * PSI_PER_BAR).toFixed(1))
      .join(' · '),
  };
  if (car.isRecorded) {
    texts.battery =
      texts.odometer =
      texts.tires =
      texts.security =
        'As recorded';
    texts.activity = 'Serving a recording';
  }
  card.dataset.vin = car.vin;
  card.ariaLabel = `${texts.name}, ${car.vin}`;
  card.classList.toggle('online', car.state === 'online');
  for (const field of card.querySelectorAll('[data-text]')) {
    const text = texts[field.dataset.text];
    if (field.textContent !== text) {
      field.textContent = text;
    }
  }
}

/** Updates the cards in place, so that focus and selection survive. */
export function showCars(cars) {
  [...holder.children].slice(cars.length).forEach(card => card.remove());
  cars.forEach((car, index) => {
    if (!holder.children[index]) {
      holder.append(template.content.cloneNode(true));
    }
    fill(holder.children[index], car);
  });
}
