import { ANDROID, expectAllAmong, KOTLIN, MANIFEST, rule } from './sources';

const RES = `${ANDROID}/res`;
const WIDGET = `${KOTLIN}/widget/TodayWidget.kt`;

rule(
  'every resource that is named exists',
  (sources) => {
    const defined = [
      ...sources
        .paths(/^android\/.*\/res\//)
        .map((file) => file.replace(/.*\/res\/([a-z]+).*\/(\w+)\.\w+/, '$1/$2')),
      ...sources
        .find(/res\/values\//, /<((?:string|color|style) name="\w+)/g)
        .map((tag) => tag.replace(' name="', '/')),
      ...sources.find(/res\/layout\//, /@\+(id\/\w+)/g),
    ];
    const named = [
      // Those that begin with abc_ are AppCompat's.
      ...sources.find(/^android\/.*\.xml$/, /[">]@([a-z]+\/(?!abc_)\w+)/g),
      ...sources.find(/^android\/.*\.kt$/, /[^.]\bR\.(\w+\.\w+)/g).map((name) => name.replace('.', '/')),
      ...sources.find('phone/notifications.ts', /smallIcon: '(\w+)'/g).map((name) => `drawable/${name}`),
    ];
    expectAllAmong(named, defined);
  },
  [
    [`${RES}/xml/today_widget.xml`],
    [`${RES}/drawable/ic_timer.xml`],
    [`${RES}/values/strings.xml`, 'widget_percent', 'percent'],
  ],
);

rule(
  'every class that the manifest names exists in its package',
  (sources) => {
    const [namespace] = sources.find('android/app/build.gradle', /namespace "(.+)"/g);
    const classes = sources.paths(/^android\/.*\.kt$/).flatMap((file) => {
      const [inPackage] = sources.find(file, /^package (.+)/g);
      return [...sources.read(file).matchAll(/^class (\w+)/gm)].map(([, name]) => `${inPackage}.${name}`);
    });
    expectAllAmong(
      sources.find(MANIFEST, /android:name="(\.[\w.]+)"/g).map((name) => namespace + name),
      classes,
    );
  },
  [
    [WIDGET, 'class TodayWidget', 'class Widget'],
    [WIDGET, '.widget\n', '\n'],
  ],
);

rule(
  'the widget’s layouts hold only remote views, and each view that the code fills',
  (sources) => {
    const allowed = [
      'LinearLayout',
      'FrameLayout',
      'TextView',
      'ProgressBar',
      'Chronometer',
      'include',
      'merge',
    ];
    expectAllAmong(sources.find(/res\/layout\/widget/, /<([\w.]+)/g), allowed);
    for (const file of sources.paths(/res\/\w+\/widget/)) expect(sources.read(file)).not.toContain('"?');

    const filled = sources.find(WIDGET, /[^.]R\.id\.(\w+)/g);
    const idsOf = (size: string) =>
      sources.find(new RegExp(`layout/widget_(${size}|timer)`), /@\+id\/(\w+)/g);
    expectAllAmong(filled, idsOf('medium'));
    expectAllAmong(filled, [...idsOf('small'), 'goal']);
  },
  [
    [`${RES}/layout/widget_timer.xml`, '<TextView', '<Space'],
    [`${RES}/drawable/widget_card.xml`, '@color/surface', '?attr/colorSurface'],
    [`${RES}/layout/widget_small.xml`, 'android:id="@+id/percent"'],
  ],
);

rule(
  'the widget hears of a reboot, an update, a new time and a new zone',
  (sources) => {
    const [receiver] = sources.find(MANIFEST, /<receiver([^]+)<\/receiver>/g);
    for (const action of [
      'APPWIDGET_UPDATE',
      'BOOT_COMPLETED',
      'MY_PACKAGE_REPLACED',
      'TIME_SET',
      'TIMEZONE_CHANGED',
    ]) {
      expect(receiver).toContain(`.action.${action}"`);
    }
    expect(receiver).toMatch(/android:exported=[^]+"android.appwidget.provider"/);
  },
  [
    [MANIFEST, 'TIME_SET', 'TIME_CHANGED'],
    [MANIFEST, 'android:exported="false"'],
  ],
);

rule(
  'Embrace’s plugin matches its library, builds with no id, and captures no content',
  (sources) => {
    const { embrace } = sources.json('node_modules/@embrace-io/react-native/package.json');
    expect(sources.find('android/build.gradle', /embrace-gradle-plugin:([\d.]+)/g)).toEqual([
      embrace.androidVersion,
    ]);
    expect(Number(sources.find('android/build.gradle', /minSdkVersion = (\d+)/g))).toBeGreaterThanOrEqual(26);
    expectAllAmong(
      ['onClick', 'onLongClick', 'webviewOnPageStarted', 'okhttp'],
      sources.find('android/app/build.gradle', /(\w+)Enabled\.set\(false\)/g),
    );
    expect(sources.json(`${ANDROID}/embrace-config.json`)).toEqual({
      sdk_config: expect.objectContaining({
        webview: { enable: false },
        networking: { enable_huc_lite_instrumentation: false },
      }),
    });
  },
  [
    ['android/build.gradle', 'minSdkVersion = 26', 'minSdkVersion = 24'],
    ['android/app/build.gradle', 'onClickEnabled.set(false)'],
    [`${ANDROID}/embrace-config.json`, '{', '{ "app_id": "YOUR_ID",'],
  ],
);

rule(
  'the debug key never signs a release',
  (sources) => {
    const [release] = sources.find('android/app/build.gradle', /buildTypes[^]+?release \{([^]+)/g);
    expect(release.match(/signingConfigs\.\w+/g)).toEqual(['signingConfigs.release']);
  },
  [['android/app/build.gradle', 'signingConfigs.release', 'signingConfigs.debug']],
);
