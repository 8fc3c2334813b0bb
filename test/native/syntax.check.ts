import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { scratchFolder } from '../support/services';
import { describeOnX64, KOTLIN, MANIFEST, rule, run, type Sources } from './sources';

registerDynamicLanguage({ swift });

/** Copies on disk, for tools that take many files in one slow start. */
function copiesOf(sources: Sources, pattern: RegExp) {
  const folder = scratchFolder();
  return sources.paths(pattern).map((file) => {
    const copy = path.join(folder, file);
    mkdirSync(path.dirname(copy), { recursive: true });
    writeFileSync(copy, sources.read(file));
    return copy;
  });
}

/** The parser mends an unclosed brace by adding an empty token, and reports no error. */
function faultyLines(node: SgNode): number[] {
  const faulty = node.kind() === 'ERROR' || (node.isLeaf() && node.text() === '');
  return faulty ? [node.range().start.line + 1] : node.children().flatMap(faultyLines);
}

rule(
  'ktlint passes',
  (sources) => {
    const copies = copiesOf(sources, /^android\/.*\.(kt|editorconfig)$/);
    run(
      'ktlint',
      copies.filter((file) => file.endsWith('.kt')),
    );
  },
  [[`${KOTLIN}/widget/TodayWidget.kt`, /\}\n$/]],
);

rule(
  'the Swift parses',
  (sources) => {
    for (const file of sources.paths(/\.swift$/)) {
      expect({ file, lines: faultyLines(parse('swift', sources.read(file)).root()) }).toEqual({
        file,
        lines: [],
      });
    }
  },
  [
    ['ios/TodayWidget/TodayView.swift', /\}\n$/],
    ['ios/FreelancerTracker/SceneDelegate.swift', 'guard let', 'guard let let'],
  ],
);

rule(
  'XML and property lists are well formed',
  (sources) => {
    const parseAll = 'import sys, xml.etree.ElementTree as tree; [tree.parse(file) for file in sys.argv[1:]]';
    run('python3', ['-c', parseAll, ...copiesOf(sources, /\.(xml|plist|entitlements|xcprivacy|xcscheme)$/)]);
  },
  [
    [MANIFEST, /xmlns:tools="[^"]+"/],
    ['ios/TodayWidget/Info.plist', '</dict>'],
  ],
);

rule(
  'the Gradle files parse',
  (sources) => {
    const parseAll =
      'args.each { org.codehaus.groovy.control.SourceUnit.create(it, new File(it).text).with { parse(); completePhase(); convert() } }';
    run('groovy', ['-e', parseAll, ...copiesOf(sources, /\.gradle$/)]);
  },
  [['android/app/build.gradle', /\}\n$/]],
);

rule('the Podfile parses', (sources) => void run('ruby', ['-c'], sources.read('ios/Podfile')), [
  ['ios/Podfile', /end\n$/],
]);

describeOnX64('the workflow', () => {
  rule(
    'passes actionlint',
    (sources) => void run('actionlint', copiesOf(sources, /^\.github\/workflows\//)),
    [['.github/workflows/phones.yml', 'runs-on', 'run-on']],
  );
});
