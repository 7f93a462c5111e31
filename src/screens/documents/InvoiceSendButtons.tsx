import { CommonActions } from '@react-navigation/native';
import { Button } from '../../components/ui/Button';
import { ButtonRow } from '../../components/ui/ButtonRow';
import type { Invoice } from '../../domain/invoices/invoice';
import { useActionRunner } from '../invoices/detail/useActionRunner';
import { useSendHandlers } from '../invoices/detail/useSendHandlers';
import { useAppNavigation } from '../navigation';
import { getRoutesAfterSending } from './routesAfterSending';

interface InvoiceSendButtonsProps {
  invoice: Invoice;
}

export function InvoiceSendButtons({ invoice }: InvoiceSendButtonsProps) {
  const navigation = useAppNavigation();

  function openSentInvoice() {
    navigation.dispatch(state => {
      const routes = getRoutesAfterSending(state.routes, invoice.id);
      return CommonActions.reset({
        ...state,
        routes,
        index: routes.length - 1,
      });
    });
  }

  const { isSendUnconfirmed, ...handlers } = useSendHandlers(
    invoice,
    openSentInvoice,
  );
  const { getButtonProps } = useActionRunner(handlers);
  const isDraft = invoice.status === 'draft';

  return (
    <ButtonRow>
      {isSendUnconfirmed && (
        <Button variant="soft" {...getButtonProps('markSent')} />
      )}
      <Button {...getButtonProps(isDraft ? 'send' : 'share')} />
    </ButtonRow>
  );
}
