import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n/text';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { dotted, Row, type RowProps } from '../../ui/Row';
import { ShortList } from '../../ui/ShortList';
import { space } from '../../ui/theme';
import { MOST_CHARTED, type Series } from './series';

interface Props {
  rows: Series[];
  figures: (series: Series) => Pick<RowProps, 'subtitle' | 'value'>;
  children: ReactNode;
}

/** A chart, and under it the rows that give its names and figures in full. */
export function SeriesCard({ rows, figures, children }: Props): ReactNode {
  return (
    <Card rows>
      {children ? <View style={styles.chart}>{children}</View> : null}
      <ShortList items={rows} first={MOST_CHARTED}>
        {(series) => {
          const { subtitle, value } = figures(series);
          return (
            <Row
              key={series.key}
              leading={<Icon name="circle" size={12} color={series.color} />}
              title={series.label}
              subtitle={dotted(series.clientName, subtitle)}
              value={value}
              caption={series.rateMissing ? t('insights.missing.label') : undefined}
              captionTone="warning"
              onPress={series.onPress}
            />
          );
        }}
      </ShortList>
    </Card>
  );
}

const styles = StyleSheet.create({ chart: { paddingHorizontal: space.sm, paddingTop: space.lg } });
