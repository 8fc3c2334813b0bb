import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { readPlatforms, removePlatform, savePlatform } from '../../data/platforms';
import { useBooks, useLive } from '../../data/useLive';
import type { Decimal } from '../../domain/money/exact';
import type { Platform } from '../../domain/records/platform';
import { fold } from '../../domain/search';
import { t } from '../../i18n/text';
import { Chip } from '../../ui/choices';
import { FormSheet } from '../../ui/form/FormSheet';
import { PercentField } from '../../ui/form/numberFields';
import { TextField } from '../../ui/form/TextField';
import { Inline } from '../../ui/layout';

/** Typical fees, offered only as a start. */
const commonPlatforms = {
  Fiverr: '20',
  Upwork: '10',
  'Freelancer.com': '10',
  Malt: '10',
  Workana: '20',
  PeoplePerHour: '20',
};

interface Props {
  platform?: Platform;
  onSaved?: (platform: Platform) => void;
  onClose: () => void;
}

export function PlatformSheet({ platform, onSaved, onClose }: Props): ReactNode {
  const books = useBooks();
  const platforms = useLive(readPlatforms) ?? [];
  const form = useForm<{ name: string; percent: Decimal | null }>({
    defaultValues: { name: platform?.name ?? '', percent: platform?.defaultCommissionPct ?? null },
  });

  /** Only a rename can collide: adding an existing name updates that platform. */
  function validateName(name: string): string | undefined {
    const isDuplicate =
      platform && platforms.some((other) => other.id !== platform.id && fold(other.name) === fold(name));
    return isDuplicate ? t('projects.platforms.nameTaken') : undefined;
  }

  function suggest(name: string, percent: Decimal): void {
    form.setValue('name', name, { shouldValidate: true });
    form.setValue('percent', percent, { shouldValidate: true });
  }

  return (
    <FormSheet
      title={platform ? t('projects.platforms.edit') : t('projects.platforms.add')}
      form={form}
      onSave={async ({ name, percent }) => {
        const saved = await savePlatform(books, { name, defaultCommissionPct: percent ?? '0' }, platform?.id);
        onSaved?.(saved);
      }}
      remove={
        platform && {
          label: t('projects.platforms.remove'),
          onPress: () => removePlatform(books, platform.id),
        }
      }
      onClose={onClose}
    >
      {!platform && (
        <Inline>
          {Object.entries(commonPlatforms).map(([name, percent]) => (
            <Chip key={name} label={name} onPress={() => suggest(name, percent)} />
          ))}
        </Inline>
      )}
      <TextField
        control={form.control}
        name="name"
        label={t('common.fields.name')}
        required
        check={validateName}
      />
      <PercentField
        control={form.control}
        name="percent"
        label={t('projects.form.commission')}
        placeholder="0"
        hint={t('projects.platforms.hint')}
      />
    </FormSheet>
  );
}
