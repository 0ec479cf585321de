import Plus from 'lucide-react-native/icons/plus';
import { Children, type ReactNode } from 'react';
import type { Action } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { CARD_PADDING } from '../../theme/metrics';

interface AreaSectionProps {
  title: string;
  /** Shown when there are no rows: what that means for the switch. */
  emptyText: string;
  addAction?: Pick<Action, 'label' | 'onPress'> | false;
  action?: Action;
  footnote?: string;
  /** One ListRow per object. */
  children: ReactNode;
}

export function AreaSection({ emptyText, addAction, children, ...sectionProps }: AreaSectionProps) {
  return (
    <Section {...sectionProps}>
      <RowGroup>
        {Children.toArray(children).length > 0 ? (
          children
        ) : (
          <Text tone="muted" style={{ padding: CARD_PADDING }}>
            {emptyText}
          </Text>
        )}
        {addAction && (
          <ListRow icon={Plus} title={addAction.label} titleTone="accent" onPress={addAction.onPress} />
        )}
      </RowGroup>
    </Section>
  );
}
