import { type PropsWithChildren, useCallback, useState } from 'react';
import { Keyboard } from 'react-native';
import { ConfirmDialog } from './ConfirmDialog';
import { ConfirmContext, type ConfirmRequest } from './useConfirm';

interface PendingRequest extends ConfirmRequest {
  resolve: (isConfirmed: boolean) => void;
}

export function ConfirmProvider({ children }: PropsWithChildren) {
  const [pending, setPending] = useState<PendingRequest | null>(null);
  const [answerCount, setAnswerCount] = useState(0);

  const confirm = useCallback((request: ConfirmRequest) => {
    Keyboard.dismiss();
    return new Promise<boolean>(resolve => setPending({ ...request, resolve }));
  }, []);

  function handleAnswer(isConfirmed: boolean) {
    setPending(null);
    setAnswerCount(answerCount + 1);
    pending?.resolve(isConfirmed);
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {pending && (
        <ConfirmDialog
          key={answerCount}
          request={pending}
          onAnswer={handleAnswer}
        />
      )}
    </ConfirmContext>
  );
}
