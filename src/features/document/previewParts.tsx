import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import Svg, { Path, Rect } from 'react-native-svg';
import { t } from '../../i18n/text';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Figure } from '../../ui/figures';
import { Inline, Stack } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { lightTheme } from '../../ui/theme';
import type { Labelled, PartyView, PaymentView, TimesheetView } from './invoiceView';

const LINES_AT_A_TIME = 60;
const CODE_SIDE = 200;

function Caption({ text }: { text: string }): ReactNode {
  return text ? (
    <Text kind="caption" tone="quiet">
      {text}
    </Text>
  ) : null;
}

function TitledCard({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <Card>
      <Text kind="strong" role="heading" aria-level={2}>
        {title}
      </Text>
      {children}
    </Card>
  );
}

export function Fact({ label, value }: Labelled): ReactNode {
  return (
    <View accessible>
      <Caption text={label} />
      <Text kind="small" selectable>
        {value}
      </Text>
    </View>
  );
}

export function Party({ role, name, details }: PartyView): ReactNode {
  return (
    <View accessible>
      <Caption text={role} />
      <Text kind="strong">{name}</Text>
      {details.map((detail, index) => (
        <Text key={index} kind="small">
          {detail}
        </Text>
      ))}
    </View>
  );
}

/** The preview lies in its screen's scroll view, where no list can be virtualised, so a long one is paged. */
export function Lines({
  lines,
}: {
  lines: { label: string; detail: string; basis: string; figure: string }[];
}): ReactNode {
  const [shown, setShown] = useState(LINES_AT_A_TIME);
  return (
    <Stack gap="sm">
      {lines.slice(0, shown).map(({ label, detail, basis, figure }, index) => (
        <Stack key={index} gap="sm">
          <Divider />
          <View accessible>
            <Text>{label}</Text>
            <Caption text={detail} />
            <Inline>
              <Caption text={basis} />
              <Text style={styles.figure}>{figure}</Text>
            </Inline>
          </View>
        </Stack>
      ))}
      {lines.length > shown && (
        <Button
          emphasis="low"
          label={t('document.showMore', { left: lines.length - shown })}
          onPress={() => setShown(shown + LINES_AT_A_TIME)}
        />
      )}
      <Divider />
    </Stack>
  );
}

export function Payment({ title, instructions, accounts, link, code }: PaymentView): ReactNode {
  // Many scanners cannot read a light code on a dark ground.
  const { surface, onSurface } = lightTheme.colors;
  return (
    <TitledCard title={title}>
      {instructions ? <Text kind="small">{instructions}</Text> : null}
      {accounts.map((account) => (
        <Fact key={account.label} {...account} />
      ))}
      {link && <Fact {...link} />}
      {code && (
        <Stack gap="xs" accessible role="img" aria-label={code.caption} style={styles.code}>
          <Svg width={CODE_SIDE} height={CODE_SIDE} viewBox={`0 0 ${code.side} ${code.side}`}>
            <Rect width={code.side} height={code.side} fill={surface} />
            <Path d={code.path} fill={onSurface} />
          </Svg>
          <Caption text={code.caption} />
        </Stack>
      )}
    </TitledCard>
  );
}

export function Timesheet({ title, rows, total }: TimesheetView): ReactNode {
  return (
    <TitledCard title={title}>
      <Lines lines={rows.map((row) => ({ ...row, basis: row.date, figure: row.hours }))} />
      <Figure strong {...total} />
    </TitledCard>
  );
}

const styles = StyleSheet.create({
  figure: { marginLeft: 'auto' },
  code: { alignItems: 'center' },
});
