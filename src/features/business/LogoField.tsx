import { useState, type ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { parsePicture } from '../../domain/document/logos';
import { t } from '../../i18n/text';
import { Button, IconButton } from '../../ui/Button';
import { useDevice } from '../../ui/Device';
import { Inline } from '../../ui/layout';
import { Notice } from '../../ui/notices';
import { useAction } from '../../ui/useAction';
import { LogoImage } from '../document/LogoImage';
import type { ProfileValues } from './profileValues';

export function LogoField({ control }: { control: Control<ProfileValues> }): ReactNode {
  const { pickers } = useDevice().services;
  const { value: logo, onChange } = useController({ control, name: 'logo' }).field;
  const { run, busy } = useAction();
  const [problem, setProblem] = useState<string>();

  async function choose(): Promise<void> {
    const base64 = await pickers.pickImage();
    if (base64 === null) return;
    const picture = parsePicture(base64);
    setProblem(picture.ok ? undefined : t(`business.logo.${picture.problem}`));
    if (picture.ok) onChange(picture.value);
  }

  return (
    <>
      <Inline>
        {logo && <LogoImage logo={logo} />}
        <Button
          emphasis="medium"
          icon={logo ? undefined : 'image-outline'}
          label={logo ? t('business.logo.change') : t('business.logo.choose')}
          busy={busy}
          onPress={() => run(choose, t('business.logo.unknownType'))}
        />
        {logo && (
          <IconButton
            icon="delete-outline"
            label={t('business.logo.remove')}
            onPress={() => onChange(null)}
          />
        )}
      </Inline>
      {problem ? <Notice tone="error" text={problem} /> : null}
    </>
  );
}
