import { parse } from '@bacons/xcode/json';
import path from 'node:path';
import { expectAllAmong, rule, XCODE_PROJECT, type Sources } from './sources';

const APP = 'ios/FreelancerTracker';
const WIDGET = 'ios/TodayWidget';

/** The Xcode project's two targets, with their files' paths and each configuration's settings. */
function targetsIn(sources: Sources) {
  const { objects, rootObject } = parse(sources.read(XCODE_PROJECT));
  const project = objects[rootObject];
  const paths = new Map();
  (function walk(id, folder) {
    paths.set(id, path.posix.join(folder, objects[id].path ?? ''));
    objects[id].children?.forEach((child) => walk(child, paths.get(id)));
  })(project.mainGroup, 'ios');

  const settingsOf = (owner) =>
    objects[owner.buildConfigurationList].buildConfigurations.map((id) => objects[id].buildSettings);
  const [app, widget] = project.targets.map((id) => {
    const target = objects[id];
    const phases = target.buildPhases.map((phase) => ({
      ...objects[phase],
      files: objects[phase].files.map((file) => paths.get(objects[file].fileRef)),
    }));
    return {
      ...target,
      id,
      phases,
      product: paths.get(target.productReference),
      needs: target.dependencies.map((dependency) => objects[dependency].target),
      files: phases.filter(({ isa }) => /Sources|Resources/.test(isa)).flatMap(({ files }) => files),
      settings: settingsOf(target).map((own, index) => ({ ...settingsOf(project)[index], ...own })),
    };
  });
  return { app, widget };
}

rule(
  'each target builds exactly the files in its folder',
  (sources) => {
    const { app, widget } = targetsIn(sources);
    const buildableIn = (folder: string) =>
      sources
        .paths(new RegExp(`^${folder}/`))
        .flatMap((file) => /.*\.(?:swift|mm|xcassets|xcprivacy)/.exec(file) ?? []);
    expect(new Set(app.files)).toEqual(new Set([...buildableIn(APP), `${WIDGET}/AppGroup.swift`]));
    expect(new Set(widget.files)).toEqual(new Set(buildableIn(WIDGET)));
    expectAllAmong(sources.find(/\.xcscheme$/, /BlueprintIdentifier = "(\w+)"/g), [app.id]);
  },
  [[`${WIDGET}/TodayView.swift`], [XCODE_PROJECT, /\w+ \/\* WidgetStore.swift in Sources \*\/,/]],
);

rule(
  'the app builds the widget, and embeds it straight after its resources',
  (sources) => {
    const { app, widget } = targetsIn(sources);
    const embed = app.phases[app.phases.findIndex(({ isa }) => isa === 'PBXResourcesBuildPhase') + 1];
    expect(embed).toMatchObject({
      isa: 'PBXCopyFilesBuildPhase',
      dstSubfolderSpec: 13,
      files: [widget.product],
    });
    expect(app.needs).toEqual([widget.id]);
    expect(widget.productType).toBe('com.apple.product-type.app-extension');
    widget.settings.forEach((settings, index) => {
      const {
        PRODUCT_BUNDLE_IDENTIFIER: appId,
        MARKETING_VERSION,
        CURRENT_PROJECT_VERSION,
      } = app.settings[index];
      expect(settings).toMatchObject({
        PRODUCT_BUNDLE_IDENTIFIER: `${appId}.widget`,
        MARKETING_VERSION,
        CURRENT_PROJECT_VERSION,
      });
      expect(sources.plist(`ios/${settings.INFOPLIST_FILE}`).NSExtension).toEqual({
        NSExtensionPointIdentifier: 'com.apple.widgetkit-extension',
      });
    });
  },
  [
    [XCODE_PROJECT, /\w+ \/\* Embed Foundation Extensions \*\/,/],
    [XCODE_PROJECT, /\w+ \/\* PBXTargetDependency \*\/,/],
    [XCODE_PROJECT, 'com.freelancertracker.widget', 'com.other.widget'],
    [`${WIDGET}/Info.plist`],
  ],
);

rule(
  'both targets may use the app group that the code names, and declare why',
  (sources) => {
    const group = sources.find(/\.swift$/, /suiteName: "(.+)"/g);
    for (const { settings, files } of Object.values(targetsIn(sources))) {
      for (const { CODE_SIGN_ENTITLEMENTS } of settings) {
        expect(sources.plist(`ios/${CODE_SIGN_ENTITLEMENTS}`)).toEqual({
          'com.apple.security.application-groups': group,
        });
      }
      expect(sources.read(files.find((file) => file.endsWith('.xcprivacy')))).toContain('>1C8F.1<');
    }
  },
  [
    [`${WIDGET}/AppGroup.swift`, 'group.com', 'group.org'],
    [`${WIDGET}/TodayWidget.entitlements`, 'group.com', 'group.org'],
    [XCODE_PROJECT, /CODE_SIGN_ENTITLEMENTS.*/],
    [`${APP}/PrivacyInfo.xcprivacy`, '1C8F.1'],
  ],
);

rule(
  'every colour and picture that a target names is in its catalogue',
  (sources) => {
    for (const folder of [APP, WIDGET]) {
      const assets = sources
        .paths(new RegExp(`^${folder}/.*set/Contents.json`))
        .map((file) => path.parse(path.dirname(file)).name);
      expectAllAmong(sources.find(new RegExp(`^${folder}/.*swift`), /Color\((?:named: )?"(\w+)"/g), assets);
      expectAllAmong(Object.values(sources.plist(`${folder}/Info.plist`).UILaunchScreen ?? {}), assets);
    }
    const pictures = sources.paths(/^ios\/.*png$/).map((file) => path.basename(file));
    expectAllAmong(sources.find(/^ios\/.*Contents.json/, /"filename": "(.+)"/g), pictures);
  },
  [
    [`${WIDGET}/Colors.xcassets/primary.colorset/Contents.json`],
    [`${APP}/Images.xcassets/AppIcon.appiconset/icon.png`],
    [`${APP}/Info.plist`, 'LaunchMark', 'Mark'],
  ],
);

rule(
  'Info.plist names the scene’s class and the icon font, and gives a reason for each permission',
  (sources) => {
    const info = sources.plist(`${APP}/Info.plist`);
    const [scene] = info.UIApplicationSceneManifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication;
    const [delegate] = sources.find(/\.swift$/, /class (\w+):.*UIWindowSceneDelegate/g);
    expect(scene.UISceneDelegateClassName).toBe(`$(PRODUCT_MODULE_NAME).${delegate}`);
    expect(
      sources.read(`node_modules/@react-native-vector-icons/material-design-icons/fonts/${info.UIAppFonts}`),
    ).not.toBe('');
    expect(Object.entries(info).filter(([key]) => key.endsWith('UsageDescription'))).toEqual([
      ['NSCameraUsageDescription', expect.stringContaining('logo')],
      ['NSPhotoLibraryUsageDescription', expect.stringContaining('logo')],
    ]);
  },
  [
    [`${APP}/SceneDelegate.swift`, 'class SceneDelegate', 'class Scene'],
    [`${APP}/Info.plist`, 'MaterialDesignIcons', 'MaterialIcons'],
    [`${APP}/Info.plist`, 'NSPhotoLibrary', 'NSLocationWhenInUse'],
  ],
);

rule(
  'Embrace takes its id from the build, and captures no content',
  (sources) => {
    const [key] = sources.find(`${APP}/Monitoring.swift`, /forInfoDictionaryKey: "(\w+)"/g);
    expect(sources.plist(`${APP}/Info.plist`)[key]).toBe('$(EMBRACE_APP_ID)');
    expect(sources.find(/\.swift$/, /captureServices: (.*),/g)).toEqual(['[]']);
  },
  [
    [`${APP}/Info.plist`, 'EmbraceAppId', 'EmbraceId'],
    [`${APP}/Monitoring.swift`, '[]', '.automatic'],
  ],
);

rule(
  'the pod that autolinking misses is where the Podfile says',
  (sources) => {
    const [folder] = sources.find('ios/Podfile', /pod 'simdjson', :path => '(.+?)'/g);
    expect(sources.read(`ios/${folder}/simdjson.podspec`)).toContain('Pod::Spec');
  },
  [['ios/Podfile', '@nozbe/simdjson', 'simdjson']],
);
