import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { LogoField } from '../../components/forms/LogoField';
import { SelectField } from '../../components/forms/SelectField';
import { TextField } from '../../components/forms/TextField';
import { useCurrencyOptions } from '../../components/forms/useCurrencyOptions';
import { useSubmit } from '../../components/forms/useSubmit';
import { GradientPanel } from '../../components/layout/GradientPanel';
import { Page } from '../../components/layout/Page';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { LogoMark } from '../../components/ui/LogoMark';
import { Notice } from '../../components/ui/Notice';
import { Text } from '../../components/ui/Text';
import type { BusinessInput } from '../../domain/business';
import { createId } from '../../domain/ids';
import { isCurrencyCode } from '../../domain/money/currencies';
import { useSaveBusiness } from '../../state/businesses';
import { useServices } from '../../state/services';
import { radii, spacing } from '../../theme/scales';
import { useAppNavigation } from '../navigation';

const FALLBACK_CURRENCY = 'USD';

export function WelcomeScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  const { locale } = useServices();
  const baseCurrency =
    locale.currencyCodes.find(isCurrencyCode) ?? FALLBACK_CURRENCY;
  const currencyOptions = useCurrencyOptions(baseCurrency);
  const form = useForm<BusinessInput>({
    defaultValues: { id: createId(), name: '', baseCurrency, logo: null },
  });
  const handleCreate = useSubmit(form, useSaveBusiness());

  return (
    <Page
      footer={<Button label={t('onboarding.start')} onPress={handleCreate} />}
    >
      <View style={{ height: insets.top }} />
      <ScrollBody>
        <Header>
          <LogoMark size={56} color="onHeader" />
          <Text variant="title" color="onHeader" align="center" role="heading">
            {t('onboarding.title')}
          </Text>
          <Text color="onHeader" align="center">
            {t('onboarding.tagline')}
          </Text>
        </Header>
        <Card title={t('onboarding.heading')}>
          <TextField
            control={form.control}
            name="name"
            kind="name"
            label={t('businesses.name')}
            placeholder={t('onboarding.namePlaceholder')}
          />
          <SelectField
            control={form.control}
            name="baseCurrency"
            label={t('money.baseCurrency')}
            hint={t('onboarding.currencyHint')}
            options={currencyOptions}
          />
          <LogoField control={form.control} name="logo" />
        </Card>
        <Notice
          tone="neutral"
          icon="lock-outline"
          message={t('onboarding.privacy')}
        />
        <Button
          variant="plain"
          icon="backup-restore"
          label={t('backup.restore.open')}
          onPress={() => navigation.navigate('Restore')}
        />
      </ScrollBody>
    </Page>
  );
}

const Header = styled(GradientPanel)`
  overflow: hidden;
  align-items: center;
  gap: ${spacing.xs}px;
  padding: ${spacing.xl}px ${spacing.lg}px;
  border-radius: ${radii.card}px;
`;
