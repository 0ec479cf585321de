import type { CsvColumn } from '../format/formatCsv';
import { t } from '../i18n/i18n';
import type { InterfaceRow } from './interfaceRows';

function formatVlans({ switchport }: InterfaceRow): string | null | undefined {
  // A spreadsheet would read `10,200` as one number.
  if (switchport?.mode === 'trunk') return switchport.allowedVlans?.replace(/,/g, ', ');
  return [switchport?.accessVlanId, switchport?.voiceVlanId].filter(Boolean).join(', ');
}

export function listInterfaceColumns(): CsvColumn<InterfaceRow>[] {
  return [
    { header: t('tables.fields.interface'), getValue: ({ name }) => name },
    { header: t('common.description'), getValue: ({ description }) => description },
    { header: t('common.status'), getValue: ({ status }) => t(`dashboard.portHealth.${status}`) },
    { header: t('tables.interfaces.reason'), getValue: ({ statusReason }) => statusReason },
    { header: t('portDetail.switching.mode'), getValue: ({ switchport }) => switchport?.mode },
    { header: t('vlans.title'), getValue: formatVlans },
    { header: t('tables.interfaces.speed'), getValue: ({ speedMbps }) => speedMbps },
    { header: t('tables.interfaces.traffic'), getValue: ({ bitRates }) => bitRates.at(-1)?.toFixed(0) },
    { header: t('tables.interfaces.errors'), getValue: ({ totalErrorCount }) => totalErrorCount },
  ];
}
