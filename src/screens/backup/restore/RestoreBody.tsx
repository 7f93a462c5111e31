import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '../../../components/layout/Column';
import { ScrollBody } from '../../../components/layout/ScrollBody';
import { Notice } from '../../../components/ui/Notice';
import { getFormatters } from '../../../i18n/formatters';
import { ContentsCard } from '../ContentsCard';
import { InconsistencyNotice } from '../InconsistencyNotice';
import { MissingFilesNotice } from '../MissingFilesNotice';
import { SnapshotsCard } from './SnapshotsCard';
import type { RestoreFlow } from './useRestoreFlow';

interface RestoreBodyProps extends PropsWithChildren {
  flow: RestoreFlow;
}

/** Shows `children` and the snapshots, or the summary of a staged backup. */
export function RestoreBody({ flow, children }: RestoreBodyProps) {
  const { t } = useTranslation();
  const { device, target, staged, errorMessage } = flow;

  // Each key resets the scroll position, which brings the new content into view.
  if (!staged) {
    return (
      <ScrollBody key={errorMessage}>
        {errorMessage !== null && (
          <Column role="alert" aria-live="assertive">
            <Notice
              tone="negative"
              message={`${errorMessage} ${t('backup.restore.unchanged')}`}
            />
          </Column>
        )}
        {children}
        <SnapshotsCard device={device} onChoose={flow.chooseSnapshot} />
      </ScrollBody>
    );
  }

  const { formatInstant } = getFormatters(device.locale.languageTag);
  const dateTime = formatInstant(staged.createdAt);
  return (
    <ScrollBody key="summary">
      <Notice
        tone={target === 'empty' ? 'positive' : 'warning'}
        message={t(`backup.restore.${target}.notice`)}
      />
      <InconsistencyNotice violatedInvariants={staged.violatedInvariants} />
      <MissingFilesNotice fileNames={staged.missingFileNames} />
      <ContentsCard
        title={t('backup.restore.summary')}
        subtitle={t('backup.restore.madeAt', { dateTime })}
        contents={staged.contents}
      />
    </ScrollBody>
  );
}
