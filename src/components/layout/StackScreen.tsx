import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { sizes, spacing } from '../../theme/scales';
import { type IconAction, IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { Column } from './Column';
import { FocusedStatusBar } from './FocusedStatusBar';
import { GradientPanel } from './GradientPanel';
import { Page } from './Page';

export interface StackScreenProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  action?: IconAction;
  footer?: ReactNode;
}

/** A pushed screen: gradient header with a back arrow and at most one action. */
export function StackScreen({
  title,
  subtitle,
  action,
  footer,
  children,
}: StackScreenProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <Page footer={footer}>
      <FocusedStatusBar />
      <Header $topInset={insets.top}>
        <IconButton
          icon="arrow-left"
          color="onHeader"
          label={t('common.back')}
          onPress={navigation.goBack}
        />
        <Column gap="none" isFlexible>
          {title !== '' && (
            <Text
              variant="figure"
              color="onHeader"
              align="center"
              role="heading"
              numberOfLines={1}
            >
              {title}
            </Text>
          )}
          {subtitle !== undefined && (
            <Text
              variant="caption"
              color="onHeader"
              align="center"
              numberOfLines={1}
            >
              {subtitle}
            </Text>
          )}
        </Column>
        <ActionSlot>
          {action && <IconButton color="onHeader" {...action} />}
        </ActionSlot>
      </Header>
      {children}
    </Page>
  );
}

const Header = styled(GradientPanel)<{ $topInset: number }>`
  flex-direction: row;
  align-items: center;
  padding: ${({ $topInset }) => $topInset + spacing.sm}px ${spacing.sm}px
    ${spacing.sm}px;
`;

const ActionSlot = styled.View`
  width: ${sizes.touchTarget}px;
`;
