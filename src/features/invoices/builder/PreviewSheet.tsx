import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../../i18n/text';
import { ScreenScroll } from '../../../ui/Screen';
import { Sheet } from '../../../ui/Sheet';
import { useTheme } from '../../../ui/theme';
import { InvoicePreview } from '../../document/InvoicePreview';

type Props = ComponentProps<typeof InvoicePreview> & { footer: ReactNode; onClose: () => void };

export function PreviewSheet({ footer, onClose, ...preview }: Props): ReactNode {
  const backgroundColor = useTheme().colors.background;
  return (
    <Sheet tall title={t('invoices.builder.preview')} footer={footer} onClose={onClose}>
      <View style={[styles.page, { backgroundColor }]}>
        <ScreenScroll>
          <InvoicePreview {...preview} />
        </ScreenScroll>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ page: { flex: 1 } });
