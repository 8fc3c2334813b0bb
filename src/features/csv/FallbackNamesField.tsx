import { useMemo, useState, type ReactNode } from 'react';
import type { TargetNames } from '../../domain/csv/names';
import { MAX_LINE_LENGTH } from '../../domain/records/fields';
import { t } from '../../i18n/text';
import { Button } from '../../ui/Button';
import { InputBox, PickBox } from '../../ui/form/boxes';
import { dotted } from '../../ui/Row';
import { Sheet } from '../../ui/Sheet';
import type { PreviewProps } from './previewProps';

/** Edits the client and project for rows that omit them, as in a timesheet for a single client. */
export function FallbackNamesField({ preview: { parsed, options }, onChange }: PreviewProps): ReactNode {
  const { custom, defaults } = options.fallbackNames;
  const [draft, setDraft] = useState<TargetNames | null>(null);
  const omittedFields = useMemo(
    () => (['client', 'project'] as const).filter((field) => parsed.entries.some(({ row }) => !row[field])),
    [parsed],
  );
  const [firstField] = omittedFields;
  if (!firstField) return null;
  const label = t(`csv.import.fallback.label.${omittedFields.length > 1 ? 'both' : firstField}`);

  function applyNames({ client, project }: TargetNames): void {
    setDraft(null);
    onChange({ fallbackNames: { defaults, custom: { client: client.trim(), project: project.trim() } } });
  }

  return (
    <>
      <PickBox
        label={label}
        text={dotted(...omittedFields.map((field) => custom[field] || defaults[field]))}
        icon="pencil-outline"
        onPress={() => setDraft(custom)}
      />
      {draft && (
        <Sheet title={label} onClose={() => applyNames(draft)}>
          {omittedFields.map((field) => (
            <InputBox
              key={field}
              label={t(`common.fields.${field}`)}
              hint={t(`csv.import.fallback.hint.${field}`)}
              placeholder={defaults[field]}
              autoCapitalize="words"
              maxLength={MAX_LINE_LENGTH}
              value={draft[field]}
              onChangeText={(text) => setDraft({ ...draft, [field]: text })}
            />
          ))}
          <Button label={t('common.ok')} onPress={() => applyNames(draft)} />
        </Sheet>
      )}
    </>
  );
}
