import { useTranslation } from 'react-i18next';
import { Button, type Action } from './Button';
import { ListRow } from './ListRow';
import { RowGroup } from './RowGroup';
import { Sheet, type SheetProps } from './Sheet';

export interface SheetAction extends Action {
  detail?: string;
  isDestructive?: boolean;
}

interface ActionSheetProps extends Pick<
  SheetProps,
  'isOpen' | 'onClose' | 'title' | 'isTitleMono' | 'subtitle'
> {
  actions: readonly SheetAction[];
}

/** Calls `onClose` before the chosen action. */
export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet
      {...sheetProps}
      footer={<Button variant="secondary" label={t('common.cancel')} onPress={sheetProps.onClose} />}
    >
      <RowGroup>
        {actions.map(({ label, detail, icon, isDestructive, isDisabled, onPress }) => (
          <ListRow
            key={label}
            title={label}
            subtitle={detail}
            icon={icon}
            iconTone={isDestructive ? 'danger' : 'accent'}
            titleTone={isDestructive ? 'danger' : 'default'}
            isDisabled={isDisabled}
            onPress={() => {
              sheetProps.onClose();
              onPress();
            }}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
