import { useState, type ReactNode } from 'react';
import { t } from '../i18n/text';
import { IconButton, type Action } from './Button';
import { Icon } from './Icon';
import { Row } from './Row';
import { Sheet } from './Sheet';

interface Props {
  title: string;
  /** `false` stands for an action that does not apply now. */
  actions: (Action | false)[];
}

export function ActionSheet({ title, actions, onClose }: Props & { onClose: () => void }): ReactNode {
  return (
    <Sheet rows title={title} onClose={onClose}>
      {actions
        .filter((action) => action !== false)
        .map(({ label, icon, danger, onPress }) => (
          <Row
            key={label}
            title={label}
            tone={danger ? 'error' : 'plain'}
            leading={icon && <Icon name={icon} tone={danger ? 'error' : 'quiet'} />}
            onPress={() => {
              onClose();
              onPress();
            }}
          />
        ))}
    </Sheet>
  );
}

/** The three dots that hold the less common actions of a screen or a row. */
export function ActionMenu({
  label = t('common.moreActions'),
  ...sheet
}: Props & { label?: string }): ReactNode {
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton icon="dots-vertical" label={label} onPress={() => setOpen(true)} />
      {open && <ActionSheet {...sheet} onClose={() => setOpen(false)} />}
    </>
  );
}
