import { writeValue } from '@/device/keyValue';
import { WIDGET_SIZES } from '@/models/glance/glance';
import { blankReading } from '@/models/status/reading';
import { loadGlance } from '@/services/glance/glanceService';
import { saveReading } from '@/services/status/readingService';
import { aReading, givenOwner } from '@test/fixtures';
import { captures, filesIn, read } from './projectFiles';

const swift = ['Shared', 'Widgets', 'Watch']
  .flatMap(folder => filesIn(`ios/${folder}`, '.swift'))
  .map(read)
  .join('\n');
const kotlin = filesIn('android/wear/src', '.kt').map(read).join('\n');

const JS_TYPES = {
  String: 'string',
  URL: 'string',
  Bool: 'boolean',
  Boolean: 'boolean',
  Date: 'number',
  Double: 'number',
  Int: 'number',
  Long: 'number',
  JSONArray: 'object',
  JSONObject: 'object',
};

/** Plays Swift's decoder, and also refuses a key that Swift does not know. */
function expectToDecode(value, type) {
  const [, element] = /^\[(?:String: )?(\w+)]$/.exec(type) ?? [];
  if (type.endsWith('?')) {
    return value === null || expectToDecode(value, type.slice(0, -1));
  }
  if (element) {
    return Object.values(value).forEach(item => expectToDecode(item, element));
  }
  if (type in JS_TYPES) {
    return expect(typeof value).toBe(JS_TYPES[type]);
  }
  const [, body] = swift.split(`struct ${type}: Decodable {`);
  const fields = captures(body.split('\n}')[0], /^ {2}let (.+)/gm).map(field =>
    field.split(/: (.+)/),
  );
  expect(Object.keys(value)).toEqual(fields.map(([key]) => key));
  return fields.forEach(([key, fieldType]) =>
    expectToDecode(value[key], fieldType),
  );
}

async function glanceAfter(reading) {
  await givenOwner();
  await writeValue('account', { status: 'linked' });
  await saveReading(reading);
  return JSON.parse(JSON.stringify(await loadGlance()));
}

const full = aReading(Date.UTC(2025, 0, 7));
const sparse = {
  ...blankReading(full.vehicleId, full.takenAtMs),
  odometerKm: 1,
};

describe.each([
  ['a full reading', full],
  ['a reading that is all but unknown', sparse],
])('after %s', (name, reading) => {
  test('Swift decodes the glance, key for key', async () => {
    const glance = await glanceAfter(reading);
    expect(glance.snapshot).not.toBeNull();
    expectToDecode(glance, 'Glance');
  });

  test('Kotlin reads only keys that are there, by their types, and the whole snapshot', async () => {
    const glance = await glanceAfter(reading);
    const { snapshot } = glance;
    const holders = {
      glance,
      snapshot,
      stage: snapshot.stages[0],
      fact: snapshot.tires[0],
    };
    const reads = kotlin.matchAll(
      /\b(glance|snapshot|stage|fact)\.(?:get|opt)(\w+)\("(\w+)"\)/g,
    );

    for (const [call, holder, type, key] of reads) {
      expect([call, typeof holders[holder][key]]).toEqual([
        call,
        JS_TYPES[type],
      ]);
    }
    expect(captures(kotlin, /snapshot\.\w+\("(\w+)"/g).sort()).toEqual(
      Object.keys(snapshot).sort(),
    );
  });
});

test('Swift decodes the glance of a phone with no car, and knows the same sizes', async () => {
  expectToDecode(await loadGlance(), 'Glance');
  expect(swift).toContain(`case ${WIDGET_SIZES.join(', ')}\n`);
});

test('the widgets and the watch apps have no network or keychain code', () => {
  expect(swift + kotlin).not.toMatch(
    /https?:|URLSession|import (Network|Security)|SecItem|java\.net|okhttp|KeyStore/,
  );
});
