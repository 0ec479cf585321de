import Copy from 'lucide-react-native/icons/copy';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { CodeBlock } from '../../../components/CodeBlock';
import { KeyValueRow } from '../../../components/KeyValueRow';
import { RowGroup } from '../../../components/RowGroup';
import { Section } from '../../../components/Section';
import { Sheet } from '../../../components/Sheet';
import { useCopyText } from '../../../components/useCopyText';
import type { LogEntry } from '../../../lib/model/system';
import {
  formatLogLine,
  type InterfaceNameIndex,
  listMentionedInterfaces,
} from '../../../lib/tables/logTable';
import { InterfaceLinks } from '../../shared/InterfaceLinks';
import { SeverityPill } from './SeverityPill';

interface LogSheetProps {
  /** The sheet is closed without one. */
  entry: LogEntry | undefined;
  interfaceNames: InterfaceNameIndex;
  onClose: () => void;
}

export function LogSheet({ entry, interfaceNames, onClose }: LogSheetProps) {
  const { t } = useTranslation();
  const copyText = useCopyText();
  if (!entry) return <Sheet isOpen={false} title="" onClose={onClose} />;

  const linkedNames = listMentionedInterfaces(entry, interfaceNames);
  return (
    <Sheet
      isOpen
      title={entry.mnemonic ?? t('diagnostics.logs.fields.message')}
      subtitle={entry.timestamp}
      accessory={<SeverityPill entry={entry} />}
      footer={
        <Button
          variant="secondary"
          icon={Copy}
          label={t('diagnostics.logs.copy')}
          onPress={() => void copyText(formatLogLine(entry))}
        />
      }
      onClose={onClose}
    >
      <CodeBlock text={entry.message} />
      <RowGroup>
        <KeyValueRow label={t('diagnostics.logs.fields.facility')} value={entry.facility} isMono />
        <KeyValueRow label={t('diagnostics.logs.fields.severity')} value={entry.severity} isMono />
      </RowGroup>
      {linkedNames.length > 0 && (
        <Section title={t('diagnostics.logs.interfaces')}>
          <InterfaceLinks interfaceNames={linkedNames} />
        </Section>
      )}
    </Sheet>
  );
}
