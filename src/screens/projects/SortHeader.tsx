import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { Row } from '../../components/layout/Row';
import { PickerSheet } from '../../components/modals/PickerSheet';
import { useDisclosure } from '../../components/modals/useDisclosure';
import { Chip } from '../../components/ui/Chip';
import { Text } from '../../components/ui/Text';
import {
  PROJECT_SORT_KEYS,
  type ProjectSortKey,
} from '../../domain/projectSummary';
import { spacing } from '../../theme/scales';

interface SortHeaderProps {
  projectCount: number;
  sortKey: ProjectSortKey;
  onChange: (sortKey: ProjectSortKey) => void;
}

export function SortHeader({
  projectCount,
  sortKey,
  onChange,
}: SortHeaderProps) {
  const { t } = useTranslation();
  const picker = useDisclosure();

  return (
    <Container canWrap>
      <Text variant="label" color="textSecondary">
        {t('projects.count', { count: projectCount })}
      </Text>
      <Chip
        icon="sort"
        label={`${t('projects.sortBy')}: ${t(`projects.sortKeys.${sortKey}`)}`}
        onPress={picker.open}
      />
      <PickerSheet
        title={t('projects.sortBy')}
        isOpen={picker.isOpen}
        onClose={picker.close}
        options={PROJECT_SORT_KEYS.map(value => ({
          value,
          label: t(`projects.sortKeys.${value}`),
        }))}
        value={sortKey}
        onSelect={onChange}
      />
    </Container>
  );
}

// The chip's touch target overlaps the gaps around the header.
const Container = styled(Row)`
  justify-content: space-between;
  margin: -${spacing.sm}px 0;
`;
