import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FigureStrip } from '../../../components/ui/FigureStrip';
import { Text } from '../../../components/ui/Text';
import { ProfitExcludingTaxText } from '../common/ProfitExcludingTaxText';
import { useLabeledFigure } from '../common/useLabeledFigure';
import type { ReportCardProps } from './cardProps';

export function SummaryStrip({ section }: ReportCardProps) {
  const { t } = useTranslation();
  const getLabeledFigure = useLabeledFigure(section);
  return (
    <View role="group" aria-label={t('reports.summary')}>
      <FigureStrip
        figures={[
          { ...getLabeledFigure('income'), color: 'positive' },
          { ...getLabeledFigure('expenses'), color: 'negative' },
          {
            ...getLabeledFigure('profit'),
            color: section.figures.profit < 0 ? 'negative' : 'info',
          },
        ]}
      />
      {section.figures.costOfGoods !== 0 && (
        <Text variant="caption" color="textSecondary" align="center">
          {t('reports.afterCostOfGoods', {
            amount: getLabeledFigure('costOfGoods').value,
          })}
        </Text>
      )}
      <ProfitExcludingTaxText
        figures={section.figures}
        currency={section.group.currency}
        color="textSecondary"
        align="center"
      />
    </View>
  );
}
