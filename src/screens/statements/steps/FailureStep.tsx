import { useTranslation } from 'react-i18next';
import { ScrollBody } from '../../../components/layout/ScrollBody';
import { StackScreen } from '../../../components/layout/StackScreen';
import { withErrorToast } from '../../../components/modals/toast';
import { Button } from '../../../components/ui/Button';
import { EmptyState } from '../../../components/ui/EmptyState';
import { describeError } from '../../../i18n/describeError';
import { usePickStatement } from '../../../state/statements';
import { useAppNavigation } from '../../navigation';

interface FailureStepProps {
  error: unknown;
  fileName: string;
  businessId: string;
}

export function FailureStep({ error, fileName, businessId }: FailureStepProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const pickStatement = usePickStatement();
  const handleChoose = withErrorToast(async () => {
    const file = await pickStatement();
    if (file) {
      navigation.replace('StatementReview', { file, businessId });
    }
  });

  return (
    <StackScreen title={t('statements.title')} subtitle={fileName}>
      <ScrollBody>
        <EmptyState
          icon="file-alert-outline"
          tone="warning"
          title={t('statements.reading.failed')}
          message={describeError(error)}
        >
          <Button
            label={t('statements.reading.chooseAnother')}
            onPress={handleChoose}
          />
        </EmptyState>
      </ScrollBody>
    </StackScreen>
  );
}
