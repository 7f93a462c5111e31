import type { PropsWithChildren } from 'react';
import { RecoveryScreen } from '../../screens/backup/RecoveryScreen';
import type { DeviceServices } from '../../services/device/deviceServices';
import { BooksLifecycleContext } from '../../state/booksLifecycle';
import { ServicesContext } from '../../state/services';
import { BooksMaintenance } from './BooksMaintenance';
import { BooksQueryProvider } from './BooksQueryProvider';
import { InterfaceProvider } from './InterfaceProvider';
import { useBooksState } from './useBooksState';

interface ServicesProviderProps extends PropsWithChildren {
  device: DeviceServices;
}

/** Renders `children` once the books are open, or the recovery screen if opening fails. */
export function ServicesProvider({ device, children }: ServicesProviderProps) {
  const { state, lifecycle, openBooks } = useBooksState(device);

  switch (state.status) {
    case 'opening':
      return null;
    case 'failed':
      return (
        <InterfaceProvider appearance="system">
          <RecoveryScreen
            device={device}
            error={state.error}
            openBooks={openBooks}
          />
        </InterfaceProvider>
      );
    case 'open':
      return (
        <ServicesContext key={state.mountKey} value={state.services}>
          <BooksLifecycleContext value={lifecycle}>
            <BooksQueryProvider>
              {children}
              <BooksMaintenance />
            </BooksQueryProvider>
          </BooksLifecycleContext>
        </ServicesContext>
      );
  }
}
