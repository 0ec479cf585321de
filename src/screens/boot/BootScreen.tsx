import { useTranslation } from 'react-i18next';
import { useBootInfo } from '../../hooks/useBootInfo';
import { useFlashListing } from '../../hooks/useFlashListing';
import { QueryContent } from '../shared/QueryContent';
import { SwitchScreen } from '../shared/SwitchScreen';
import { BootSummary } from './BootSummary';
import { FlashFiles } from './FlashFiles';
import { FlashUsage } from './FlashUsage';

export function BootScreen() {
  const { t } = useTranslation();
  const bootQuery = useBootInfo();
  const flashQuery = useFlashListing();
  return (
    <SwitchScreen title={t('boot.title')} query={flashQuery}>
      <QueryContent query={bootQuery} isCompact>
        {(bootInfo) => <BootSummary bootInfo={bootInfo} />}
      </QueryContent>
      <QueryContent query={flashQuery} skeleton="list" isCompact>
        {(listing) => (
          <>
            <FlashUsage {...listing} />
            <FlashFiles files={listing.files} bootInfo={bootQuery.data} />
          </>
        )}
      </QueryContent>
    </SwitchScreen>
  );
}
