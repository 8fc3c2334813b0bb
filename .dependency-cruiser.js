const tests = '\\.test\\.tsx?$';

const forbid = (name, from, to) => ({
  name,
  severity: 'error',
  from: { path: from, pathNot: tests },
  to: { path: to },
});

module.exports = {
  forbidden: [
    { name: 'no-cycles', severity: 'error', from: {}, to: { circular: true } },
    forbid('src-stands-alone', '^src/', '^(phone|dev|test|bench|scripts)/'),
    forbid('phone-has-no-stand-ins', '^phone/', '^(dev|test|bench|scripts)/'),
    forbid('domain-is-pure', '^src/domain/', '^src/(?!domain/)|node_modules/(react|@react|@nozbe)'),
    forbid('services-are-interfaces', '^src/services/', '^src/(app|features|data|ui|i18n)/'),
    forbid('text-is-below-screens', '^src/i18n/', '^src/(app|features|data|ui)/'),
    forbid('data-is-below-screens', '^src/data/', '^src/(app|features|ui|i18n)/'),
    forbid('ui-knows-no-data', '^src/ui/', '^src/(app|features|data)/'),
    forbid('features-are-below-app', '^src/features/', '^src/app/'),
    forbid('only-data-uses-the-database', '^src/(app|features|ui|i18n)/', 'node_modules/@nozbe/'),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'require', 'default'] },
  },
};
