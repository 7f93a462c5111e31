import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { type FieldValues, FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '../../../components/forms/FormScreen';
import type { EditorForm } from '../../../components/forms/useEditorForm';
import { Notice } from '../../../components/ui/Notice';
import {
  findMissingRecord,
  type RecurrenceDetails,
  type RecurrenceKind,
} from '../../../domain/recurrences/recurrence';
import { SavedRecurrenceActions } from './SavedRecurrenceActions';
import { ScheduleCard } from './ScheduleCard';

interface RecurrenceFormFrameProps<
  Values extends FieldValues,
> extends PropsWithChildren {
  editor: EditorForm<Values>;
  kind: RecurrenceKind;
  businessName: string;
  saved?: RecurrenceDetails;
  /** Shown before the schedule. The children follow it. */
  leadingFields?: ReactNode;
}

/** What the transaction and invoice forms share: notices, the schedule and the actions. */
export function RecurrenceFormFrame<Values extends FieldValues>({
  editor: { form, leaveEditor, handleSave },
  kind,
  businessName,
  saved,
  leadingFields,
  children,
}: RecurrenceFormFrameProps<Values>) {
  const { t } = useTranslation();
  const [recurrence, setRecurrence] = useState(saved);
  const missingRecord = recurrence && findMissingRecord(recurrence);

  return (
    <FormProvider {...form}>
      <FormScreen
        title={t(`recurrences.editor.title.${kind}`)}
        subtitle={businessName}
        onSave={handleSave}
      >
        {missingRecord && (
          <Notice
            tone="negative"
            message={t(`recurrences.missingRecord.${missingRecord}.remedy`)}
          />
        )}
        {recurrence?.isPaused && (
          <Notice
            tone="neutral"
            icon="pause"
            message={t('recurrences.editor.pausedNotice')}
          />
        )}

        {leadingFields}
        <ScheduleCard kind={kind} saved={recurrence} />
        {children}
        {recurrence && (
          <SavedRecurrenceActions
            recurrence={recurrence}
            onChange={setRecurrence}
            onDeleted={leaveEditor}
          />
        )}
      </FormScreen>
    </FormProvider>
  );
}
