import Copy from 'lucide-react-native/icons/copy';
import Keyboard from 'lucide-react-native/icons/keyboard';
import ScanLine from 'lucide-react-native/icons/scan-line';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Timer from 'lucide-react-native/icons/timer';
import moment from 'moment';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Footnote } from '../../components/Footnote';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { Pill } from '../../components/Pill';
import { RowGroup } from '../../components/RowGroup';
import { HStack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useCopyText } from '../../components/useCopyText';
import { useRuntime } from '../../hooks/useRuntime';
import { formatLinkUrl } from '../../lib/sync/linkCode';
import { radii, spacing } from '../../theme/metrics';
import { QrCode } from './QrCode';

const JOIN_POLL_INTERVAL_MS = 3000;
const EXPIRY_WARNING_MS = 60_000;
const QR_CODE_SIZE = 184;
/** Scanners need a light margin of four modules, in the dark theme too. */
const QR_QUIET_ZONE = 28;

/** Syncs repeatedly while it is shown, so that the screen learns when the other device has joined. */
export function LinkCodeDisplay({ code, remainingMs }: { code: string; remainingMs: number }) {
  const { t } = useTranslation();
  const { syncProfiles } = useRuntime().syncEngine;
  const copyText = useCopyText();

  useEffect(() => {
    const timer = setInterval(() => void syncProfiles(), JOIN_POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [syncProfiles]);

  return (
    <>
      <Card gap="sm" style={styles.card}>
        <View accessible role="img" aria-label={t('sync.link.qrLabel')} style={styles.qrCode}>
          <QrCode text={formatLinkUrl(code)} size={QR_CODE_SIZE} />
        </View>
        <HStack justify="center" gap="none" canWrap>
          <Text variant="title" isMono align="center">
            {code}
          </Text>
          <IconButton icon={Copy} size={20} label={t('sync.link.copy')} onPress={() => void copyText(code)} />
        </HStack>
        <HStack justify="center">
          <Pill
            icon={Timer}
            tone={remainingMs < EXPIRY_WARNING_MS ? 'warning' : 'muted'}
            label={t('sync.link.expiresIn', { time: moment.utc(remainingMs).format('m:ss') })}
          />
        </HStack>
      </Card>
      <RowGroup>
        <ListRow icon={ScanLine} title={t('sync.link.scan')} subtitle={t('sync.link.scanDetail')} />
        <ListRow icon={Keyboard} title={t('sync.link.type')} subtitle={t('sync.link.typeDetail')} />
      </RowGroup>
      <Footnote icon={ShieldAlert} text={t('sync.link.warning')} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xl },
  qrCode: { alignSelf: 'center', borderRadius: radii.card, padding: QR_QUIET_ZONE, backgroundColor: 'white' },
});
