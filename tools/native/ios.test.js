import fs from 'node:fs';
import path from 'node:path';
import plist from 'plist';
import xcode from 'xcode';
import { LINK_PREFIX } from '@/config/links';
import app from '../../frontend/mobile/app.json';
import { version } from '../../frontend/mobile/package.json';
import { captures, filesIn, inApp, read } from './projectFiles';

const PROJECT = 'ios/EvTelemetry.xcodeproj/project.pbxproj';

const { objects: sections, rootObject } = xcode
  .project(inApp(PROJECT))
  .parseSync().hash.project;
const objects = Object.assign({}, ...Object.values(sections));
const follow = ({ value }) => objects[value];
const unquoted = (text = '') => text.replaceAll('"', '');

function pathsUnder(id, folder) {
  const own = path.join(folder, unquoted(objects[id].path));
  return (
    objects[id].children?.flatMap(({ value }) => pathsUnder(value, own)) ?? [
      [id, own],
    ]
  );
}
const paths = Object.fromEntries(
  pathsUnder(objects[rootObject].mainGroup, 'ios'),
);

const [phone, widgets, watch] = objects[rootObject].targets.map(follow);

const builtBy = (target, phaseKind) =>
  target.buildPhases
    .map(follow)
    .filter(({ isa }) => isa === `PBX${phaseKind}BuildPhase`)
    .flatMap(({ files }) => files.map(file => paths[follow(file).fileRef]))
    .sort();

/** A build setting, which must be the same in Debug and Release. */
function settingOf(owner, name) {
  const [debug, release] = objects[
    owner.buildConfigurationList
  ].buildConfigurations.map(
    configuration => follow(configuration).buildSettings[name],
  );
  expect(debug).toBe(release);
  return release;
}

const plistOf = (target, setting = 'INFOPLIST_FILE') =>
  plist.parse(read(`ios/${settingOf(target, setting)}`));

test('the project refers only to objects that it holds and files that exist', () => {
  const built = [phone, widgets, watch].flatMap(target => [
    ...builtBy(target, 'Sources'),
    ...builtBy(target, 'Resources'),
  ]);
  expect(
    captures(read(PROJECT), /\b([0-9A-F]{24})\b/g).filter(id => !objects[id]),
  ).toEqual([]);
  expect(built.filter(file => !fs.existsSync(inApp(file)))).toEqual([]);
});

test.each([
  ['EvTelemetry', phone, []],
  ['Widgets', widgets, filesIn('ios/Shared', '.swift')],
  ['Watch', watch, filesIn('ios/Shared', '.swift')],
])(
  'every Swift file in ios/%s is compiled into its target',
  (folder, target, shared) => {
    expect(builtBy(target, 'Sources')).toEqual([
      ...shared,
      ...filesIn(`ios/${folder}`, '.swift'),
    ]);
    expect(builtBy(target, 'Resources')).toContain(
      'ios/Shared/Palette.xcassets',
    );
  },
);

test('the app builds and embeds the widgets and the watch app, under its own id', () => {
  const idOf = target => settingOf(target, 'PRODUCT_BUNDLE_IDENTIFIER');

  expect(phone.dependencies.map(link => objects[follow(link).target])).toEqual([
    widgets,
    watch,
  ]);
  expect(builtBy(phone, 'CopyFiles')).toEqual(
    [watch, widgets].map(({ productReference }) => paths[productReference]),
  );
  expect(idOf(widgets)).toBe(`${idOf(phone)}.widgets`);
  expect(idOf(watch)).toBe(`${idOf(phone)}.watchkitapp`);
  expect(plistOf(watch).WKCompanionAppBundleIdentifier).toBe(idOf(phone));
});

test('the app and its widgets share one app group, and no keychain group', () => {
  const code = [
    'src/device/sharedStore.js',
    'ios/EvTelemetry/AppDelegate.swift',
    'ios/Widgets/GlanceWidget.swift',
  ];
  for (const target of [phone, widgets]) {
    expect(plistOf(target, 'CODE_SIGN_ENTITLEMENTS')).toEqual({
      'com.apple.security.application-groups': captures(
        code.map(read).join(),
        /["'](group\.[\w.]+)/g,
      ),
    });
  }
});

test('the names that JavaScript relies on are those of the project', () => {
  const { CFBundleDisplayName, CFBundleURLTypes } = plistOf(phone);

  expect(CFBundleDisplayName).toBe(app.displayName);
  expect(`${CFBundleURLTypes[0].CFBundleURLSchemes}://`).toBe(LINK_PREFIX);
  expect(read('ios/EvTelemetry/AppDelegate.swift')).toContain(
    `withModuleName: "${app.name}"`,
  );
  expect(settingOf(objects[rootObject], 'MARKETING_VERSION')).toBe(version);
  expect(read('ios/Podfile')).toContain(
    `platform :ios, '${settingOf(phone, 'IPHONEOS_DEPLOYMENT_TARGET')}'`,
  );
});

test('the app has one scene, whose delegate it compiles', () => {
  const { UIApplicationSupportsMultipleScenes, UISceneConfigurations } =
    plistOf(phone).UIApplicationSceneManifest;
  const delegates = captures(
    builtBy(phone, 'Sources').map(read).join(),
    /^class (\w+):.*UIWindowSceneDelegate/gm,
  );

  expect(UIApplicationSupportsMultipleScenes).toBe(false);
  expect(
    UISceneConfigurations.UIWindowSceneSessionRoleApplication,
  ).toMatchObject([
    { UISceneDelegateClassName: `$(PRODUCT_MODULE_NAME).${delegates}` },
  ]);
});

test('every font that a style names is bundled and listed', () => {
  const code = [...filesIn('src', '.js'), ...filesIn('src', '.jsx')]
    .map(read)
    .join();
  const named = filesIn('src/assets/fonts', '.ttf').filter(file =>
    code.includes(`'${path.basename(file, '.ttf')}'`),
  );

  expect(builtBy(phone, 'Resources')).toEqual(expect.arrayContaining(named));
  // The icon font's pod copies it into the app.
  expect(plistOf(phone).UIAppFonts).toEqual(
    [
      ...named.map(file => path.basename(file)),
      'MaterialDesignIcons.ttf',
    ].sort(),
  );
});

test('every colour that Swift names is in the palette', () => {
  const swift = [widgets, watch]
    .flatMap(target => builtBy(target, 'Sources'))
    .map(read)
    .join();
  const roles = captures(swift, /palette\("(\w+)"\)/g);

  expect(roles).toContain('hero');
  expect(fs.readdirSync(inApp('ios/Shared/Palette.xcassets'))).toEqual(
    expect.arrayContaining(roles.map(role => `palette-${role}.colorset`)),
  );
});

test('each permission that the app asks for has its handler and its explanation', () => {
  const handlers = captures(
    read('src/device/permissions.js'),
    /IOS\.(\w+)/g,
  ).map(name =>
    name
      .toLowerCase()
      .replace(/(?:^|_)(\w)/g, (match, letter) => letter.toUpperCase()),
  );
  const [setUp] = captures(
    read('ios/Podfile'),
    /setup_permissions\(%w\[(.*)]\)/g,
  );

  expect(setUp.split(' ')).toEqual([...handlers, 'LocationAccuracy'].sort());
  for (const handler of handlers) {
    expect(plistOf(phone)[`NS${handler}UsageDescription`]).toMatch(
      /on this phone\.$/,
    );
  }
});

test('the permissions that only the libraries’ code mentions are explained too, as the App Store demands', () => {
  expect(plistOf(phone)).toMatchObject({
    NSMicrophoneUsageDescription: expect.stringContaining('no sound'),
    NSLocationAlwaysAndWhenInUseUsageDescription: expect.stringContaining(
      'only while it is open',
    ),
  });
});
