import { useCallback, useEffect, useRef, useState } from 'react';
import { useFieldArray, useFormContext, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../../components/modals/toast';
import type { LineInput } from '../../../domain/invoices/invoiceInput';
import { type InvoiceValues, isBlankLine } from './invoiceValues';

/** The form's lines. Only one shows its inputs, which keeps a long document fast. */
export function useLineList() {
  const { t } = useTranslation();
  const { control, clearErrors, getValues, trigger } =
    useFormContext<InvoiceValues>();
  const { fields, append, insert, update, remove, move } = useFieldArray({
    control,
    name: 'lines',
  });
  const { errors } = useFormState({ control, name: 'lines' });
  const [openIndex, setOpenIndex] = useState(fields.length === 1 ? 0 : null);

  // A failed save opens the first invalid line. Fixing that line must not close it.
  const invalidIndex = fields.findIndex((_, index) => errors.lines?.[index]);
  const hasInvalidLine = invalidIndex !== -1;
  const [hadInvalidLine, setHadInvalidLine] = useState(false);
  if (hasInvalidLine !== hadInvalidLine) {
    setHadInvalidLine(hasInvalidLine);
    if (hasInvalidLine) {
      setOpenIndex(invalidIndex);
    }
  }

  // A ref keeps `openLine` stable, so that opening a line re-renders no other row.
  const openIndexRef = useRef(openIndex);
  useEffect(() => {
    openIndexRef.current = openIndex;
  }, [openIndex]);

  // Closing a line would discard text that is not a number, so such a line stays open.
  const validateOpenLine = useCallback(async () => {
    const index = openIndexRef.current;
    return index === null || trigger(`lines.${index}`);
  }, [trigger]);

  const openLine = useCallback(
    async (index: number) => {
      if (await validateOpenLine()) {
        setOpenIndex(index);
      }
    },
    [validateOpenLine],
  );

  /** A stock item replaces a blank last line. */
  async function addLine(line: LineInput) {
    if (!(await validateOpenLine())) {
      return;
    }
    const lines = getValues('lines');
    if (lines.length === 0) {
      clearErrors('lines');
    }
    if (line.itemId && isBlankLine(lines.at(-1))) {
      update(lines.length - 1, line);
      setOpenIndex(lines.length - 1);
    } else {
      append(line, { shouldFocus: !line.itemId });
      setOpenIndex(lines.length);
    }
  }

  function restoreLine(index: number, line: LineInput) {
    insert(index, line, { shouldFocus: false });
    setOpenIndex(index);
  }

  function removeLine(index: number) {
    const line = getValues(`lines.${index}`);
    remove(index);
    setOpenIndex(null);
    if (!isBlankLine(line)) {
      showToast(t('invoices.lines.removed'), {
        tone: 'neutral',
        action: {
          label: t('common.undo'),
          onPress: () => restoreLine(index, line),
        },
      });
    }
  }

  function moveLine(index: number, targetIndex: number) {
    move(index, targetIndex);
    setOpenIndex(targetIndex);
  }

  return {
    fields,
    errors: errors.lines,
    openIndex,
    openLine,
    addLine,
    removeLine,
    moveLine,
  };
}
