import type { ReactNode } from 'react';
import { listCopies, type AutomaticCopy } from '../../data/backup/automaticCopies';
import type { Books } from '../../data/store/books';
import { t } from '../../i18n/text';
import type { Services } from '../../services/services';
import { Card, Section } from '../../ui/Card';
import { useDevice } from '../../ui/Device';
import { LinkRow } from '../../ui/LinkRow';
import { Notice } from '../../ui/notices';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { useCopyFacts } from './useCopyFacts';
import { dateAndTime } from './words';

const copiesOf = (_books: Books, { files }: Services): Promise<AutomaticCopy[]> => listCopies(files);

interface Props {
  dailyCopyFailed: boolean;
  onChoose: (copy: AutomaticCopy) => void;
}

export function AutomaticCopies({ dailyCopyFailed, onChoose }: Props): ReactNode {
  const device = useDevice();
  const copies = useCopyFacts(copiesOf) ?? [];
  return (
    <Section title={t('backup.copies.title')}>
      {dailyCopyFailed && <Notice text={t('backup.copies.failed')} />}
      {copies.length > 0 && (
        <Card rows>
          {copies.map((copy) => (
            <LinkRow
              key={copy.file.path}
              icon={copy.reason === 'daily' ? 'history' : 'shield-check-outline'}
              title={t(`backup.copies.${copy.reason}`)}
              subtitle={dateAndTime(copy.savedAt, device)}
              onPress={() => onChoose(copy)}
            />
          ))}
        </Card>
      )}
      <Text kind="caption" tone="quiet" style={{ paddingHorizontal: space.xs }}>
        {t('backup.copies.about')}
      </Text>
    </Section>
  );
}
