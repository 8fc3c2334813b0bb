import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { readLogo } from '../../data/business';
import { useLive } from '../../data/useLive';
import type { InvoiceBalance } from '../../domain/invoicing/standing';
import type { Invoice } from '../../domain/records/invoice';
import { Card } from '../../ui/Card';
import { useDevice } from '../../ui/Device';
import { Figure, Headline } from '../../ui/figures';
import { Columns, Inline, Stack } from '../../ui/layout';
import { dotted } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { radius, space } from '../../ui/theme';
import { LogoImage } from './LogoImage';
import { Fact, Lines, Party, Payment, Timesheet } from './previewParts';
import { wordInvoice } from './wordInvoice';

/** Opacity, as two hex digits, at which any accent leaves the theme's text readable. */
const WASH = '17';

/** What the PDF says, at a phone's width. It goes inside a scrolling `Screen`. */
export function InvoicePreview({
  invoice,
  balance,
}: {
  invoice: Invoice;
  balance: InvoiceBalance;
}): ReactNode {
  const { format } = useDevice();
  const logo = useLive(readLogo, invoice.logoId);
  const { paid, writtenOff, due } = balance;
  const view = useMemo(
    () => wordInvoice(invoice, { paid, writtenOff, due }, format),
    [invoice, paid, writtenOff, due, format],
  );
  const lines = view.lines.map((line) => ({
    ...line,
    basis: `${line.quantity} × ${line.unitPrice}`,
    figure: line.amount,
  }));
  return (
    <Stack>
      <Card>
        <Stack>
          <View style={[styles.bar, { backgroundColor: view.accentColor }]} />
          <Inline spread>
            <View accessible style={styles.identity}>
              <Text kind="label" tone="quiet">
                {dotted(view.title, view.stamp)}
              </Text>
              <Text kind="title">{view.number}</Text>
              <Text kind="small" tone="quiet">
                {view.project}
              </Text>
            </View>
            {logo && <LogoImage logo={logo} />}
          </Inline>
          <Party {...view.seller} />
          <Party {...view.buyer} />
          <Columns>
            {view.facts.map((fact) => (
              <Fact key={fact.label} {...fact} />
            ))}
          </Columns>
          <Lines lines={lines} />
        </Stack>
        {view.sums.map((sum, index) => (
          <Figure key={index} {...sum} />
        ))}
        <View style={[styles.due, { backgroundColor: view.accentColor + WASH }]}>
          <Headline label={view.due.label} value={view.due.value} />
          <Text kind="small" tone="quiet">
            {view.due.remark}
          </Text>
        </View>
        {view.taxNote ? <Text kind="small">{view.taxNote}</Text> : null}
        {view.note && <Fact {...view.note} />}
      </Card>
      {view.payment && <Payment {...view.payment} />}
      {view.timesheet && <Timesheet {...view.timesheet} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  bar: { height: space.xs, borderRadius: radius.round },
  identity: { maxWidth: '100%' },
  due: { padding: space.md, borderRadius: radius.control },
});
