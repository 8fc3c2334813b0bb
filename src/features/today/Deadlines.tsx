import type { ReactNode } from 'react';
import { readNearDeadlines } from '../../data/projects/projectNames';
import { useLive } from '../../data/useLive';
import { t } from '../../i18n/text';
import { Section } from '../../ui/Card';
import { useDevice } from '../../ui/Device';
import { Dot, Row } from '../../ui/Row';
import { ShortList } from '../../ui/ShortList';
import { useAppNavigation } from '../navigation';
import { deadlineText } from '../projects/projectWords';

export function Deadlines(): ReactNode {
  const navigation = useAppNavigation();
  const device = useDevice();
  const projects = useLive(readNearDeadlines, device.today);
  if (!projects?.length) return null;
  return (
    <Section title={t('today.deadlines')}>
      <ShortList items={projects} first={3}>
        {({ id, name, color, deadline }) => (
          <Row
            key={id}
            leading={<Dot color={color} />}
            title={name}
            subtitle={deadlineText(deadline, device)}
            onPress={() => navigation.navigate('Project', { projectId: id })}
          />
        )}
      </ShortList>
    </Section>
  );
}
