import { useCallback, useEffect, useRef, useState } from 'react';
import { useFieldArray, useFormContext, useFormState } from 'react-hook-form';
import type { LineInput } from '../../../domain/invoices/invoiceInput';
import type { InvoiceValues } from './editorValues';

function isBlankLine(line: LineInput | undefined): boolean {
  return line !== undefined && !line.description && line.unitPrice === null;
}

/** The form's lines. Only one shows its inputs, which keeps a long document fast. */
export function useLineList() {
  const { control, getValues, trigger } = useFormContext<InvoiceValues>();
  const { fields, append, update, remove, move } = useFieldArray({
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
    if (line.itemId && isBlankLine(lines.at(-1))) {
      update(lines.length - 1, line);
      setOpenIndex(lines.length - 1);
    } else {
      append(line, { shouldFocus: !line.itemId });
      setOpenIndex(lines.length);
    }
  }

  function removeLine(index: number) {
    remove(index);
    setOpenIndex(null);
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
