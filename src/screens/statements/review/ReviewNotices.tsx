import { useTranslation } from 'react-i18next';
import { Row } from '../../../components/layout/Row';
import { Card } from '../../../components/ui/Card';
import { Chip } from '../../../components/ui/Chip';
import { Notice } from '../../../components/ui/Notice';
import { SwitchRow } from '../../../components/ui/SwitchRow';
import type { ImportDraft } from '../../../services/statements/importDraft';
import {
  isUnreadableRow,
  type SectionName,
} from '../../../services/statements/planning/summarizePlan';
import type { ImportPlan } from '../../../services/statements/planning/types';
import { useFormatters } from '../../../state/services';
import { getOptionLabel } from '../steps/questionText';
import type { EditorName } from '../steps/stepProps';

export interface ReviewProps {
  draft: ImportDraft;
  plan: ImportPlan;
  onPlanChange: (plan: ImportPlan) => void;
  onEdit: (editorName: EditorName) => void;
}

interface ReviewNoticesProps extends ReviewProps {
  possibleMatchCount: number;
  onShowSection: (sectionName: SectionName) => void;
}

/** File-level notices: the answers and rates in use, and any warnings. */
export function ReviewNotices({
  draft,
  plan,
  possibleMatchCount,
  onPlanChange,
  onEdit,
  onShowSection,
}: ReviewNoticesProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { statement, settings, requiredRates, rates, baseCurrency } = draft;
  const earlierTransferCount = plan.earlierTransferIds.length;
  const unreadableCount = plan.skippedRows.filter(isUnreadableRow).length;
  const answerChips = [
    ...statement.answeredQuestions.map(question => ({
      editorName: 'columns' as const,
      label: t('statements.review.answer', {
        example: question.params.example,
        answer: getOptionLabel(question, settings.answers?.[question.id] ?? ''),
      }),
    })),
    ...requiredRates.map(({ currency }) => ({
      editorName: 'rates' as const,
      label: t('statements.rates.summary', {
        currency,
        baseCurrency,
        rate: formatNumber(rates[currency] ?? 0),
      }),
    })),
  ];

  return (
    <>
      {answerChips.length > 0 && (
        <Row canWrap>
          {answerChips.map(({ label, editorName }) => (
            <Chip
              key={label}
              icon="pencil-outline"
              label={label}
              onPress={() => onEdit(editorName)}
            />
          ))}
        </Row>
      )}
      {plan.rows.length === 0 && (
        <Notice
          tone="warning"
          message={t('statements.review.noRows')}
          action={{
            label: t('statements.columns.open'),
            onPress: () => onEdit('columns'),
          }}
        />
      )}
      {plan.rows.length > 0 && unreadableCount > 0 && (
        <Notice
          tone="warning"
          message={t('statements.review.unreadable', {
            count: unreadableCount,
          })}
          action={{
            label: t('statements.review.seeWhy'),
            onPress: () => onShowSection('leftOut'),
          }}
        />
      )}
      {possibleMatchCount > 0 && (
        <Notice
          tone="warning"
          message={t('statements.review.possibleMatches', {
            count: possibleMatchCount,
          })}
          action={{
            label: t('statements.review.check'),
            onPress: () => onShowSection('possibleMatch'),
          }}
        />
      )}
      {earlierTransferCount > 0 && (
        <Card>
          <SwitchRow
            label={t('statements.review.earlierTransfers', {
              count: earlierTransferCount,
            })}
            description={t('statements.review.earlierTransfersHint')}
            value={plan.isConvertingEarlierTransfers}
            onChange={isConvertingEarlierTransfers =>
              onPlanChange({ ...plan, isConvertingEarlierTransfers })
            }
          />
        </Card>
      )}
    </>
  );
}
