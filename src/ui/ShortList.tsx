import { useState, type ReactNode } from 'react';
import { t } from '../i18n/text';
import { Button } from './Button';
import { Card } from './Card';

interface Props<Item> {
  items: readonly Item[];
  /** How many rows show at first. */
  first?: number;
  children: (item: Item) => ReactNode;
}

const PAGE = 30;

/** A card of rows among other content. A long one shows its first rows, and more on request. */
export function ShortList<Item>({ items, first = 5, children }: Props<Item>): ReactNode {
  const [shown, setShown] = useState(first);
  const hidden = items.length - shown;
  return (
    <Card rows>
      {items.slice(0, shown).map((item) => children(item))}
      {hidden > 0 && (
        <Button
          emphasis="low"
          label={t('common.showMore', { count: hidden })}
          onPress={() => setShown(shown + PAGE)}
        />
      )}
    </Card>
  );
}
