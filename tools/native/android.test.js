import fs from 'node:fs';
import path from 'node:path';
import { XMLParser, XMLValidator } from 'fast-xml-parser';
import { LINK_PREFIX } from '@/config/links';
import app from '../../frontend/mobile/app.json';
import { dependencies, version } from '../../frontend/mobile/package.json';
import { captures, filesIn, inApp, read } from './projectFiles';

const KOTLIN = 'android/app/src/main/java/app/evtelemetry';

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
});
const manifestOf = module =>
  parser.parse(read(`android/${module}/src/main/AndroidManifest.xml`)).manifest;

const sourcesOf = module =>
  ['.kt', '.xml'].flatMap(ending =>
    filesIn(`android/${module}/src/main`, ending),
  );

const { application, 'uses-permission': permissions } = manifestOf('app');

/** Each resource as "type/name". */
const resourcesIn = folder =>
  filesIn(folder, '.xml').flatMap(file => {
    const [type] = path.basename(path.dirname(file)).split('-');
    return type === 'values'
      ? Array.from(
          read(file).matchAll(/<(color|string|style) name="(\w+)"/g),
          ([, tag, name]) => `${tag}/${name}`,
        )
      : [
          `${type}/${path.basename(file, '.xml')}`,
          ...captures(read(file), /@\+(id\/\w+)/g),
        ];
  });

describe.each(['app', 'wear'])('the %s module', module => {
  const text = sourcesOf(module).map(read).join('\n');

  test('is well-formed XML', () => {
    for (const file of filesIn(`android/${module}/src`, '.xml')) {
      expect([file, XMLValidator.validate(read(file))]).toEqual([file, true]);
    }
  });

  test('has every resource that it names', () => {
    const defined = [
      `android/${module}/src/main/res`,
      'android/brand',
      '../../node_modules/react-native-android-widget/android/src/main/res',
    ].flatMap(resourcesIn);
    const named = [
      // "abc_" marks AppCompat's own.
      ...captures(text, /[">]@(\w+\/(?!abc_)\w+)/g),
      ...captures(text, /(?<![\w.])R\.(\w+\.\w+)/g),
    ].map(name => name.replace('.', '/'));
    expect(named.length).toBeGreaterThan(10);
    expect(defined).toEqual(expect.arrayContaining(named));
  });

  test('has a class for each component, and a component for each class', () => {
    expect(captures(text, /android:name="\.(\w+)"/g).sort()).toEqual(
      captures(text, /^class (\w+)/gm).sort(),
    );
  });
});

test('the names that JavaScript relies on are those of the project', () => {
  const [, links] = application.activity['intent-filter'];
  const [icon] = captures(
    read('src/device/notifications.js'),
    /smallIcon: '(\w+)'/g,
  );

  expect(`${links.data.scheme}://`).toBe(LINK_PREFIX);
  expect(read(`${KOTLIN}/MainActivity.kt`)).toContain(`"${app.name}"`);
  expect(read('android/brand/values/name.xml')).toContain(app.displayName);
  expect(read('android/identity.gradle')).toContain(`versionName "${version}"`);
  expect(resourcesIn('android/app/src/main/res')).toContain(`drawable/${icon}`);
  expect(application.receiver.map(({ name }) => name.slice(1))).toEqual(
    captures(read('src/device/androidWidgets.jsx'), /^ {2}(\w+Widget): '/gm),
  );
});

test('each permission that the app asks for is declared, and each that a library brings is kept or removed on purpose', () => {
  const shortName = ({ name }) => name.replace('android.permission.', '');
  const asked = captures(read('src/device/permissions.js'), /ANDROID\.(\w+)/g);
  // Where a library has both manifests, Gradle reads the first.
  const manifests = Object.keys(dependencies).flatMap(
    library =>
      ['AndroidManifestNew.xml', 'AndroidManifest.xml']
        .map(file => `../../node_modules/${library}/android/src/main/${file}`)
        .find(file => fs.existsSync(inApp(file))) ?? [],
  );
  const brought = captures(
    manifests.map(read).join(),
    /<uses-permission[^>]+android\.permission\.(\w+)/g,
  );

  expect(asked).toContain('CAMERA');
  expect(brought).toContain('WRITE_EXTERNAL_STORAGE');
  expect(permissions.filter(({ node }) => !node).map(shortName)).toEqual(
    expect.arrayContaining(asked),
  );
  expect(permissions.map(shortName)).toEqual(expect.arrayContaining(brought));
});

test('the foreground service that Notifee’s archive asks for is removed', () => {
  expect(permissions).toContainEqual({
    name: 'android.permission.FOREGROUND_SERVICE',
    node: 'remove',
  });
});

test('a library that has its own names for the SDK versions gets the app’s', () => {
  const wanted = Object.keys(dependencies)
    .map(library => `../../node_modules/${library}/android/build.gradle`)
    .filter(file => fs.existsSync(inApp(file)))
    .flatMap(file =>
      captures(read(file), /safeExtGet\(['"](\w+_\w+SdkVersion)/g),
    );

  expect(wanted).toContain('SafX_compileSdkVersion');
  expect(captures(read('android/build.gradle'), /(\w+) =/g)).toEqual(
    expect.arrayContaining(wanted),
  );
});

test('the HTTP client sends each call that reaches the car once at most', () => {
  const calls = captures(
    read('src/api/carData.js') + read('src/api/carWake.js'),
    /\$\{vin}\/(\w+)/g,
  );

  expect(read(`${KOTLIN}/SendOnce.kt`)).toContain(
    `setOf("${calls.join('", "')}")`,
  );
  expect(read(`${KOTLIN}/MainApplication.kt`)).toContain(
    'addNetworkInterceptor(SendOnce)',
  );
});

test('nothing goes to the cloud backup or to a new phone', () => {
  const rules = parser.parse(
    read(
      `${application.dataExtractionRules.replace('@', 'android/app/src/main/res/')}.xml`,
    ),
  )['data-extraction-rules'];
  const everything = {
    exclude: ['root', 'file', 'database', 'sharedpref', 'external'].map(
      domain => ({ domain, path: '.' }),
    ),
  };
  expect(application.allowBackup).toBe('false');
  expect(rules).toEqual({
    'cloud-backup': everything,
    'device-transfer': everything,
  });
});

test('a fold or a rotation does not restart the activity', () => {
  expect(application.activity.configChanges.split('|')).toEqual(
    expect.arrayContaining([
      'density',
      'orientation',
      'screenLayout',
      'screenSize',
      'smallestScreenSize',
    ]),
  );
});

test('a release build allows no cleartext and is not signed with the debug key', () => {
  // React Native's Gradle plugin fills this in: true in debug builds only.
  expect(application.usesCleartextTraffic).toMatch(
    /^\$\{usesCleartextTraffic}$/,
  );
  for (const file of ['identity', 'app/build', 'wear/build']) {
    expect(read(`android/${file}.gradle`)).not.toContain(
      'signingConfigs.debug',
    );
  }
});

test('the watch app has no permission, so it cannot reach the network', () => {
  expect(Object.keys(manifestOf('wear'))).toEqual([
    'uses-feature',
    'application',
  ]);
});
