import { useEffect, useRef } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useToday } from '../../../state/today';
import type { TransactionValues } from './transactionValues';

/** A blank form that stays open past midnight moves to the new day, unless its date was chosen. */
export function useDateRollover({
  getValues,
  resetField,
}: UseFormReturn<TransactionValues>) {
  const today = useToday();
  const previousTodayRef = useRef(today);
  useEffect(() => {
    const { amount, date } = getValues();
    if (
      amount === null &&
      date !== today &&
      date === previousTodayRef.current
    ) {
      resetField('date', { defaultValue: today });
    }
    previousTodayRef.current = today;
  }, [today, getValues, resetField]);
}
