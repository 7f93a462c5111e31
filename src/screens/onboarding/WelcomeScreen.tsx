import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StatusBar } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { LogoField } from '../../components/forms/LogoField';
import { SelectField } from '../../components/forms/SelectField';
import { TextField } from '../../components/forms/TextField';
import { useCurrencyOptions } from '../../components/forms/useCurrencyOptions';
import { useSubmit } from '../../components/forms/useSubmit';
import { Column } from '../../components/layout/Column';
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
import { sizes, spacing } from '../../theme/scales';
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
      <StatusBar barStyle="light-content" />
      <Header $topInset={insets.top}>
        <LogoMark size={56} color="onHeader" />
        <Column gap="xs" isFlexible>
          <Text variant="title" color="onHeader" role="heading">
            {t('onboarding.title')}
          </Text>
          <Text color="onHeader">{t('onboarding.tagline')}</Text>
        </Column>
      </Header>
      <ScrollBody>
        <Card title={t('onboarding.heading')}>
          <TextField
            control={form.control}
            name="name"
            kind="name"
            label={t('onboarding.businessName')}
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

const Header = styled(GradientPanel)<{ $topInset: number }>`
  flex-direction: row;
  align-items: center;
  gap: ${spacing.lg}px;
  padding: ${({ $topInset }) => $topInset + spacing.xxl}px ${sizes.gutter}px
    ${spacing.xxl}px;
`;
