import Trash from 'lucide-react-native/icons/trash';
import Unlink from 'lucide-react-native/icons/unlink';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { useToast } from '../../components/Toast';
import { useAppSelector } from '../../hooks/useAppStore';
import { useEraseGroup } from '../../hooks/useSync';
import { SyncErrorCallout } from './SyncErrorCallout';
import { UnlinkSheet } from './UnlinkSheet';

/** Erasing is offered even without a known group, because a lost reply or a reinstall can hide one. */
export function LeaveActions() {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const devices = useAppSelector((state) => state.sync.devices);
  const erasure = useEraseGroup();
  const [openSheet, setOpenSheet] = useState<'unlink' | 'erase' | null>(null);

  function closeSheet(): void {
    erasure.reset();
    setOpenSheet(null);
  }

  function reportErasure(): void {
    showToast(t('sync.erase.erased'));
    closeSheet();
  }

  return (
    <>
      <RowGroup>
        {devices.length > 1 && (
          <ListRow
            icon={Unlink}
            iconTone="danger"
            titleTone="danger"
            title={t('sync.devices.unlinkCurrent')}
            onPress={() => setOpenSheet('unlink')}
          />
        )}
        <ListRow
          icon={Trash}
          iconTone="danger"
          titleTone="danger"
          title={t('sync.erase.row')}
          onPress={() => setOpenSheet('erase')}
        />
      </RowGroup>
      <UnlinkSheet
        device={openSheet === 'unlink' ? devices.find(({ isCurrent }) => isCurrent) : undefined}
        onClose={closeSheet}
      />
      <ConfirmSheet
        isOpen={openSheet === 'erase'}
        isDestructive
        isLoading={erasure.isPending}
        title={t('sync.erase.title')}
        message={t('sync.erase.message')}
        confirmLabel={t('sync.erase.confirm')}
        onConfirm={() => erasure.mutate(undefined, { onSuccess: reportErasure })}
        onClose={closeSheet}
      >
        <SyncErrorCallout error={erasure.error} />
      </ConfirmSheet>
    </>
  );
}
