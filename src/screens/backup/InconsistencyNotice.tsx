import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/ui/Notice';
import type { InvariantName } from '../../services/storage/invariants';

interface InconsistencyNoticeProps {
  violatedInvariants: InvariantName[];
}

export function InconsistencyNotice({
  violatedInvariants: [name],
}: InconsistencyNoticeProps) {
  const { t } = useTranslation();
  if (name === undefined) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      message={t('backup.inconsistency', {
        cause: t(`backup.invariants.${name}`),
      })}
    />
  );
}
