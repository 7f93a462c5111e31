import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuCard } from '../../../components/lists/MenuCard';
import { MenuRow } from '../../../components/lists/MenuRow';
import { showErrorToast } from '../../../components/modals/toast';
import { getFormatters } from '../../../i18n/formatters';
import type { DeviceServices } from '../../../services/device/deviceServices';
import {
  listSnapshots,
  type Snapshot,
} from '../../../services/storage/databases/snapshots';

interface SnapshotsCardProps {
  device: DeviceServices;
  onChoose: (snapshot: Snapshot) => void;
}

export function SnapshotsCard({ device, onChoose }: SnapshotsCardProps) {
  const { t } = useTranslation();
  const { formatInstant } = getFormatters(device.locale.languageTag);
  const [snapshots, setSnapshots] = useState<Snapshot[]>([]);

  // Not a query, because the recovery screen has no query client.
  useEffect(() => {
    listSnapshots(device.databases).then(setSnapshots, showErrorToast);
  }, [device]);

  if (snapshots.length === 0) {
    return null;
  }
  return (
    <MenuCard title={t('backup.snapshots.title')}>
      {snapshots.map(snapshot => (
        <MenuRow
          key={snapshot.id}
          label={formatInstant(snapshot.createdAt)}
          description={t(`backup.snapshots.${snapshot.kind}`)}
          icon="history"
          color="neutral"
          hasChevron
          onPress={() => onChoose(snapshot)}
        />
      ))}
    </MenuCard>
  );
}
