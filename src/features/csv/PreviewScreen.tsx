import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PlannedProject } from '../../domain/csv/importPlan';
import type { SkippedRow } from '../../domain/csv/importErrors';
import type { PlainDate } from '../../domain/time/calendar';
import { t } from '../../i18n/text';
import { Button } from '../../ui/Button';
import { CardSlice, Section } from '../../ui/Card';
import { useDevice } from '../../ui/Device';
import { Row } from '../../ui/Row';
import { Screen, ScreenList } from '../../ui/Screen';
import { space } from '../../ui/theme';
import { AmbiguityPrompts } from './AmbiguityPrompts';
import { formatSkipReason } from './importMessages';
import { ImportOptionFields } from './ImportOptionFields';
import { PlannedProjectRow } from './PlannedProjectRow';
import type { PreviewProps } from './previewProps';
import { PreviewSummary } from './PreviewSummary';
import { SettledDateField } from './SettledDateField';
import { useCountParams } from './useCountParams';

interface Props extends PreviewProps {
  fileName: string;
  onImport: (settledThrough: PlainDate | null) => void;
}

/** A string is a section heading. */
type PreviewItem = string | PlannedProject | SkippedRow;

const createSection = (heading: string, items: PreviewItem[]): PreviewItem[] =>
  items.length > 0 ? [heading, ...items] : [];

export function PreviewScreen({ fileName, onImport, ...props }: Props): ReactNode {
  const { parsed, plan } = props.preview;
  const { totals } = plan;
  const { today } = useDevice();
  const getCountParams = useCountParams();
  const defaultSettledDate =
    totals.dateRange && totals.dateRange.last < today ? totals.dateRange.last : today;
  // Undefined until the user edits it, so that the default follows the preview.
  const [settledThrough = defaultSettledDate, setSettledThrough] = useState<PlainDate | null>();
  const items = useMemo(
    () => [
      ...createSection(t('csv.import.projects.title'), plan.projects),
      ...createSection(t('csv.import.skipped.title'), parsed.skipped),
    ],
    [plan, parsed],
  );

  return (
    <Screen
      scrollsItself
      kind="form"
      title={t('csv.import.title')}
      subtitle={fileName}
      footer={
        <Button
          grow
          label={t('csv.import.confirm', getCountParams(totals.entryCount))}
          disabled={totals.entryCount === 0}
          onPress={() => onImport(settledThrough)}
        />
      }
    >
      <ScreenList
        data={items}
        getItemType={(item) => typeof item}
        ListHeaderComponent={
          <>
            <AmbiguityPrompts {...props} />
            {parsed.isComplete && <PreviewSummary preview={props.preview} />}
            {totals.entryCount > 0 && (
              <SettledDateField plan={plan} value={settledThrough} onChange={setSettledThrough} />
            )}
            <ImportOptionFields {...props} />
          </>
        }
        renderItem={({ item, index }) =>
          typeof item === 'string' ? (
            <View style={[styles.heading, index > 0 && styles.laterHeading]}>
              <Section title={item} />
            </View>
          ) : (
            <CardSlice
              first={typeof items[index - 1] !== 'object'}
              last={typeof items[index + 1] !== 'object'}
            >
              {'reason' in item ? (
                <Row
                  title={t('csv.import.skipped.line', { line: item.line })}
                  subtitle={formatSkipReason(item)}
                />
              ) : (
                <PlannedProjectRow plannedProject={item} settledThrough={settledThrough} />
              )}
            </CardSlice>
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { paddingBottom: space.sm },
  laterHeading: { paddingTop: space.md },
});
