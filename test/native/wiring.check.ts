// What JavaScript, Android and iOS must agree on.
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { TODAY_LINK } from '../../src/services/links';
import { widgetSnapshot } from '../../src/domain/time/widget';
import { scratchFolder } from '../support/services';
import { widgetCases } from '../support/widgetCases';
import { ANDROID, expectAllAmong, KOTLIN, MANIFEST, rule, run } from './sources';

const reactNative = (...args: string[]) =>
  run(process.execPath, ['node_modules/react-native/cli.js', ...args]);

const generatedFolder = scratchFolder();
let linked;

beforeAll(() => {
  reactNative('codegen', '--platform', 'all', '--outputPath', generatedFolder);
  linked = JSON.parse(reactNative('config')).dependencies;
});

function generated(ending: string) {
  const file = readdirSync(generatedFolder, { recursive: true }).find((name) => name.endsWith(ending));
  return readFileSync(`${generatedFolder}/${file}`, 'utf8');
}

const onOneLine = (code: string) => code.replace(/\s+/g, ' ');
const moduleNames = (sources) => sources.find(/^phone\/specs\//, /getEnforcing<Spec>\('(\w+)'/g);

rule(
  'each Kotlin module is registered, and has the methods that codegen declares',
  (sources) => {
    const { javaPackageName } = sources.json('package.json').codegenConfig.android;
    expect(sources.read(`${KOTLIN}/MainApplication.kt`)).toContain('add(TrackerPackage())');
    for (const name of moduleNames(sources)) {
      expect(sources.read(`${KOTLIN}/TrackerPackage.kt`)).toContain(`Native${name}Spec.NAME to ::${name},`);
      const [kotlin] = sources.find(new RegExp(`/${name}.kt`), /([^]+)/g);
      expect(kotlin).toContain(`import ${javaPackageName}.Native${name}Spec`);
      for (const [, method, parameters] of generated(`Native${name}Spec.java`).matchAll(
        /abstract void (\w+)\((.*)\)/g,
      )) {
        expect(kotlin).toContain(`override fun ${method}(${parameters.replace(/(\w+) (\w+)/g, '$2: $1')})`);
      }
    }
  },
  [
    [`${KOTLIN}/widget/WidgetBridge.kt`, 'json: String', 'json: Int'],
    [`${KOTLIN}/TrackerPackage.kt`, /.*::DatabaseProbe,/],
    [`${KOTLIN}/MainApplication.kt`, 'add(TrackerPackage())'],
    ['package.json', 'com.freelancertracker.specs', 'com.other'],
  ],
);

rule(
  'each iOS module is registered, and has the methods that codegen declares',
  (sources) => {
    const { name: library, ios } = sources.json('package.json').codegenConfig;
    for (const name of moduleNames(sources)) {
      const provider = ios.modulesProvider[name];
      const code = onOneLine(sources.read(`ios/FreelancerTracker/${provider}.mm`));
      const [protocol] = new RegExp(`@protocol Native${name}Spec.*?@end`).exec(
        onOneLine(generated(`${library}/${library}.h`)),
      );
      for (const expected of [
        `#import <${library}/${library}.h>`,
        `@interface ${provider} : NSObject <Native${name}Spec>`,
        `return @"${name}";`,
        `facebook::react::Native${name}SpecJSI>`,
        ...protocol.match(/- \([^;]+/g),
      ]) {
        expect(code).toContain(expected);
      }
    }
    const declared = sources.find(
      'ios/FreelancerTracker/RCTWidgetBridge.mm',
      /(?:@interface (?!RCT)|\+ \(void\))(\w+:?)/g,
    );
    expect(sources.find('ios/FreelancerTracker/WidgetStore.swift', /@objc\((.+)\)/g)).toEqual(declared);
  },
  [
    ['ios/FreelancerTracker/RCTDatabaseProbe.mm', 'sql:', 'query:'],
    ['ios/FreelancerTracker/WidgetStore.swift', 'saveSnapshot:', 'save:'],
    ['package.json', '"RCTWidgetBridge"', '"WidgetBridge"'],
  ],
);

rule(
  'autolinking finds every native library on both platforms',
  (sources) => {
    const imported = sources.find(
      /^phone\/.*ts$/,
      /from '([^']*react-native[-/][^']+|@[\w-]+\/react-native|@nozbe\/\w+)/g,
    );
    const onBoth = Object.keys(linked).filter(
      (name) => linked[name].platforms.android && linked[name].platforms.ios,
    );
    const drawing = [
      'react-native-screens',
      'react-native-safe-area-context',
      'react-native-svg',
      '@react-native-vector-icons/material-design-icons',
    ];
    expect(new Set([...imported, ...drawing])).toEqual(new Set(onBoth));
  },
  [['phone/share.ts', "'react-native-share'", "'react-native-sharing'"]],
);

rule(
  'with the libraries’ manifests merged in, Android asks only for what docs/privacy.md lists',
  (sources) => {
    const manifests = Object.values(linked).map(
      ({ platforms }) => `${platforms.android?.sourceDir}/src/main/AndroidManifest.xml`,
    );
    const named = [MANIFEST, ...manifests.filter(existsSync)].flatMap(
      (file) => sources.read(file).match(/(?<=android\.permission\.)\w+/g) ?? [],
    );
    const removed = sources.find(MANIFEST, /permission\.(\w+)" tools:node="remove"/g);
    expect(new Set(named.filter((name) => !removed.includes(name)))).toEqual(
      new Set(sources.find('docs/privacy.md', /^\| `([A-Z_]+)`/gm)),
    );
  },
  [[MANIFEST, /.*WRITE_EXTERNAL_STORAGE.*/]],
);

rule(
  'both apps start the component, and answer the link, that JavaScript names',
  (sources) => {
    const native = /^(android|ios)\/.*\.(kt|swift)$/;
    const { name } = sources.json('app.json');
    const [scheme] = TODAY_LINK.split(':');
    expect(sources.find(native, /(?:getMainComponentName.*=|withModuleName:) "(\w+)"/g)).toEqual([
      name,
      name,
    ]);
    expect(sources.find(native, /"(\w+:\/\/\w+)"/g)).toEqual([TODAY_LINK, TODAY_LINK]);
    expect(sources.find(MANIFEST, /android:scheme="(\w+)"/g)).toEqual([scheme]);
    expect(sources.plist('ios/FreelancerTracker/Info.plist').CFBundleURLTypes).toMatchObject([
      { CFBundleURLSchemes: [scheme] },
    ]);
  },
  [
    ['app.json', 'FreelancerTracker', 'Tracker'],
    ['ios/TodayWidget/TodayView.swift', '://today', '://home'],
    [MANIFEST, 'scheme="freelancer', 'scheme="'],
    ['ios/FreelancerTracker/Info.plist', '>freelancertracker<', '>tracker<'],
  ],
);

rule(
  'both widgets read only fields that the snapshot has',
  (sources) => {
    const { facts, now, zone } = widgetCases.find((known) => known.facts.work.length > 0);
    const fields = Object.keys({ ...widgetSnapshot(facts, now, zone), ...facts.work[0] });
    expectAllAmong(
      sources.find(`${KOTLIN}/widget/SnapshotStore.kt`, /\b(?:json|it)\.\w+\("(\w+)"\)/g),
      fields,
    );
    const decoded = sources.find('ios/TodayWidget/WidgetFigures.swift', /Decodable \{\n((?: {2}let .*\n)+)/g);
    expectAllAmong(decoded.join('').match(/(?<=let )\w+/g), fields);
  },
  [
    [`${KOTLIN}/widget/SnapshotStore.kt`, '"endedAt"', '"end"'],
    ['ios/TodayWidget/WidgetFigures.swift', 'let work', 'let spans'],
  ],
);

rule(
  'native colours are the theme’s, in light and dark',
  (sources) => {
    const inTheme = (name: string) =>
      sources.find('src/ui/theme.ts', new RegExp(`^ {2}${name}: '#(\\w+)'`, 'gm'));
    for (const name of sources.find(`${ANDROID}/res/values/colors.xml`, /name="(\w+)"/g)) {
      const values = ['values', 'values-night'].flatMap((folder) =>
        sources.find(`${ANDROID}/res/${folder}/colors.xml`, new RegExp(`"${name}">#(\\w+)`, 'g')),
      );
      expect(values).toEqual(inTheme(name));
      const channels = sources.find(new RegExp(`/${name}.colorset/`), /"0x(\w\w)"/g);
      expect(channels.join('')).toBe(inTheme(name).join(''));
    }
  },
  [
    [`${ANDROID}/res/values-night/colors.xml`, '#7AD7C1', '#0B6B5B'],
    ['ios/TodayWidget/Colors.xcassets/surface.colorset/Contents.json', '0xFF', '0xFE'],
  ],
);
