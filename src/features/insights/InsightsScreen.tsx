import type { ReactNode } from 'react';
import { t } from '../../i18n/text';
import { Screen } from '../../ui/Screen';

export function InsightsScreen(): ReactNode {
  return <Screen kind="tab" title={t('common.tabs.Insights')} />;
}
