import type { ReactNode } from 'react';
import { Icon, type IconName } from './Icon';
import { Row, type RowProps } from './Row';

/** A row that opens a screen or a picker, with what is set there as its subtitle. */
export function LinkRow({
  icon,
  ...row
}: Pick<RowProps, 'title' | 'subtitle' | 'onPress'> & { icon: IconName }): ReactNode {
  return <Row leading={<Icon name={icon} />} value={<Icon name="chevron-right" size={20} />} {...row} />;
}
