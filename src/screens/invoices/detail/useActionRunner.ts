import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showErrorToast } from '../../../components/modals/toast';
import type { InvoiceActionName } from '../../../domain/invoices/invoiceActions';

/** Builds menu and button props that run one of `handlers` at a time. */
export function useActionRunner<Name extends InvoiceActionName>(
  handlers: Record<Name, () => unknown>,
) {
  const { t } = useTranslation();
  const [runningName, setRunningName] = useState<Name | null>(null);
  // A ref, because a double tap can arrive before the next render.
  const isRunningRef = useRef(false);

  async function runAction(name: Name) {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setRunningName(name);
    try {
      await handlers[name]();
    } catch (error) {
      showErrorToast(error);
    } finally {
      isRunningRef.current = false;
      setRunningName(null);
    }
  }

  function getActionProps(name: Name) {
    return {
      label: t(`invoices.actions.${name}`),
      onPress: () => runAction(name),
    };
  }

  function getButtonProps(name: Name) {
    return { ...getActionProps(name), isBusy: name === runningName };
  }

  return { getActionProps, getButtonProps };
}
