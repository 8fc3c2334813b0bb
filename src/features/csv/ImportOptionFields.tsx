import { Info } from 'luxon';
import { useMemo, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { listTimeZones } from '../../domain/csv/timeZones';
import { t } from '../../i18n/text';
import { useDevice } from '../../ui/Device';
import { useFeedback } from '../../ui/Feedback';
import { PickerField } from '../../ui/form/pickedFields';
import { SwitchRow } from '../../ui/SwitchRow';
import { ColumnMapping } from './ColumnMapping';
import { FallbackNamesField } from './FallbackNamesField';
import type { PreviewProps } from './previewProps';

/** Renders only the options that affect the current file. */
export function ImportOptionFields(props: PreviewProps): ReactNode {
  const { parsed, options } = props.preview;
  return (
    <>
      {parsed.isComplete && <TimeZoneField {...props} />}
      <ColumnMapping {...props} />
      <FallbackNamesField {...props} />
      {(options.fillDates || parsed.skipped.some(({ reason }) => reason === 'missingDate')) && (
        <SwitchRow
          label={t('csv.import.fillDates')}
          value={options.fillDates ?? false}
          onChange={(fillDates) => props.onChange({ fillDates })}
        />
      )}
    </>
  );
}

function TimeZoneField({ preview, onChange }: PreviewProps): ReactNode {
  const deviceZone = useDevice().locale.zone;
  const { notify } = useFeedback();
  const { control, reset } = useForm({ values: { zone: preview.options.zone } });
  const zoneOptions = useMemo(() => {
    const otherZones = [{ zone: 'UTC', country: '' }, ...listTimeZones()].filter(
      ({ zone }) => zone !== deviceZone,
    );
    return [{ zone: deviceZone, country: t('csv.import.zone.device') }, ...otherZones].map(
      ({ zone, country }) => ({
        value: zone,
        label: zone.replace(/_/g, ' '),
        detail: country,
      }),
    );
  }, [deviceZone]);

  function selectZone(zone: string | null): void {
    if (zone && Info.isValidIANAZone(zone)) return onChange({ zone });
    // The device's tz database is older than the bundled list.
    reset({ zone: preview.options.zone });
    notify(t('csv.import.zone.unknown'));
  }

  return (
    <PickerField
      control={control}
      name="zone"
      label={t('csv.import.zone.label')}
      options={zoneOptions}
      onEdit={selectZone}
    />
  );
}
