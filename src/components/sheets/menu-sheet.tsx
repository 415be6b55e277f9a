import type { ReactElement, ReactNode } from 'react';

import { Sheet, SheetHeader } from './sheet';
import type { IconName } from '../base/icon';
import { RadioMark } from '../base/radio-mark';
import { ListCard } from '../layout/card';
import { ListRow } from '../layout/list-row';
import { ScrollContent } from '../layout/screen';

export interface MenuItem {
  label: string;
  detail?: string;
  icon?: IconName;
  isDestructive?: boolean;
  /** Makes the item one of a set of choices. */
  isSelected?: boolean;
  onPress: () => void;
}

interface MenuSheetProps {
  title: string;
  subtitle?: string;
  /** Items that do not apply can be `false`. */
  items: (MenuItem | false)[];
  /** Called before the chosen item's `onPress`. */
  onClose: () => void;
  children?: ReactNode;
}

export function MenuSheet({
  title,
  subtitle,
  items,
  onClose,
  children,
}: MenuSheetProps): ReactElement {
  return (
    <Sheet label={title} onClose={onClose}>
      <SheetHeader title={title} subtitle={subtitle} />
      <ScrollContent>
        <ListCard>
          {items
            .filter((item) => item !== false)
            .map(({ label, detail, icon, isDestructive, isSelected, onPress }, index) => (
              <ListRow
                key={index}
                role={isSelected === undefined ? 'button' : 'radio'}
                aria-checked={isSelected}
                title={label}
                subtitle={detail}
                icon={icon}
                titleColor={isDestructive ? 'danger' : 'text'}
                iconColor={isDestructive ? 'danger' : 'textMuted'}
                trailing={isSelected !== undefined && <RadioMark isSelected={isSelected} />}
                onPress={() => {
                  onClose();
                  onPress();
                }}
              />
            ))}
        </ListCard>
        {children}
      </ScrollContent>
    </Sheet>
  );
}
