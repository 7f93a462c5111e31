import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { BusinessField } from '../../../components/forms/BusinessField';
import { useSubmit } from '../../../components/forms/useSubmit';
import { Column } from '../../../components/layout/Column';
import { Row } from '../../../components/layout/Row';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { Icon } from '../../../components/ui/Icon';
import { IconCircle } from '../../../components/ui/IconCircle';
import { Text } from '../../../components/ui/Text';
import { BYTES_PER_MEGABYTE } from '../../../domain/fileSize';
import {
  MAX_ROW_COUNT,
  MAX_STATEMENT_BYTES,
} from '../../../services/statements/reading/limits';
import { useScope } from '../../../state/scope';
import { usePickStatement } from '../../../state/statements';
import { useAppNavigation } from '../../navigation';

const FACTS = [
  { key: 'formats', icon: 'file-delimited-outline' },
  { key: 'duplicates', icon: 'check-all' },
  { key: 'privacy', icon: 'lock-outline' },
] as const;

const LIMITS = {
  megabytes: MAX_STATEMENT_BYTES / BYTES_PER_MEGABYTE,
  rowCount: MAX_ROW_COUNT,
};

export function ChooseFileCard() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const pickStatement = usePickStatement();
  const form = useForm({
    values: { businessId: useScope().activeBusiness.id },
  });
  const handleChoose = useSubmit(form, async ({ businessId }) => {
    const file = await pickStatement();
    if (file) {
      navigation.navigate('StatementReview', { file, businessId });
    }
  });

  return (
    <Card
      title={t('statements.intro.title')}
      accessory={<IconCircle icon="bank-outline" />}
      gap="md"
    >
      <Text color="textSecondary">{t('statements.intro.message')}</Text>
      <Column gap="sm">
        {FACTS.map(({ key, icon }) => (
          <Row key={key} align="flex-start">
            <Icon name={icon} size={18} color="positive" />
            <Text variant="caption" color="textSecondary">
              {t(`statements.intro.${key}`, LIMITS)}
            </Text>
          </Row>
        ))}
      </Column>
      <BusinessField control={form.control} name="businessId" />
      <Button
        icon="file-import-outline"
        label={t('statements.chooseFile')}
        onPress={handleChoose}
      />
    </Card>
  );
}
