import type { ReactNode } from 'react';
import type { ProjectAtWork } from '../../data/projects/heading';
import { readRevisions, updateRevision } from '../../data/projects/revisions';
import { useBooks, useLive } from '../../data/useLive';
import { tallyOf } from '../../domain/projects/revisionTally';
import { t } from '../../i18n/text';
import { Button, IconButton } from '../../ui/Button';
import { CardSlice } from '../../ui/Card';
import { useDevice } from '../../ui/Device';
import { Tile, TileGrid } from '../../ui/figures';
import { EmptyState } from '../../ui/notices';
import { dotted, Row } from '../../ui/Row';
import { ScreenList, ScreenScroll } from '../../ui/Screen';
import { useAttempt } from '../../ui/useAction';
import { useAppNavigation } from '../navigation';
import { scopeText } from '../projects/projectWords';

export function RevisionsTab({ project }: ProjectAtWork): ReactNode {
  const { id: projectId, currency } = project;
  const books = useBooks();
  const navigation = useAppNavigation();
  const { format } = useDevice();
  const attempt = useAttempt();
  const revisions = useLive(readRevisions, projectId);
  const add = {
    label: t('projects.revisions.add'),
    icon: 'plus',
    onPress: () => navigation.navigate('RevisionForm', { projectId }),
  } as const;
  if (!revisions) return null;

  if (revisions.length === 0) {
    return (
      <ScreenScroll>
        <EmptyState
          icon="file-refresh-outline"
          title={t('projects.revisions.empty.title')}
          message={t('projects.revisions.empty.message')}
          action={add}
        />
      </ScreenScroll>
    );
  }
  const tally = tallyOf(revisions);
  return (
    <ScreenList
      data={revisions}
      keyExtractor={({ id }) => id}
      ListHeaderComponent={
        <>
          <TileGrid>
            <Tile
              label={t('projects.tabs.revisions')}
              value={format.count(tally.count)}
              caption={scopeText(project, tally)}
            />
            {tally.pending > 0 && (
              <Tile
                label={t('projects.revisions.pendingLabel')}
                value={format.money(tally.pending, currency)}
                caption={t('projects.revisions.billedWhenDone')}
              />
            )}
          </TileGrid>
          <Button emphasis="medium" {...add} />
        </>
      }
      renderItem={({ item: { id, title, status, requestedOn, extraCharge, invoiceId }, index }) => (
        <CardSlice first={index === 0} last={index === revisions.length - 1}>
          <Row
            title={title}
            subtitle={dotted(t(`projects.revisions.statuses.${status}`), format.date(requestedOn))}
            value={extraCharge > 0 ? format.money(extraCharge, currency) : undefined}
            caption={
              invoiceId ? t('time.invoiced') : extraCharge === 0 ? t('projects.revisions.free') : undefined
            }
            onPress={() => navigation.navigate('RevisionForm', { projectId, revisionId: id })}
            trailing={
              status !== 'done' && (
                <IconButton
                  emphasis="medium"
                  icon="check"
                  label={t('projects.revisions.markDone', { name: title })}
                  onPress={() => attempt(() => updateRevision(books, id, { status: 'done' }))}
                />
              )
            }
          />
        </CardSlice>
      )}
    />
  );
}
