import noop from 'lodash/noop';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { showToast } from '../../components/modals/toast';
import { createId } from '../../domain/ids';
import { removeTemporaryData } from '../../services/backup/cleanup';
import type { DeviceServices } from '../../services/device/deviceServices';
import { openServices, type Services } from '../../services/services';
import { isCorruptionError } from '../../services/storage/sqlErrors';
import type { BooksLifecycle, ReloadNotice } from '../../state/booksLifecycle';

type BooksState =
  | { status: 'opening' }
  | {
      status: 'open';
      services: Services;
      mountKey: string;
      notice?: ReloadNotice;
    }
  | { status: 'failed'; error: unknown };

function createOpenState(
  services: Services,
  notice?: ReloadNotice,
): BooksState {
  return { status: 'open', services, mountKey: createId(), notice };
}

/** Opens the books at launch, and tracks their state across restores and errors. */
export function useBooksState(device: DeviceServices) {
  const [state, setState] = useState<BooksState>({ status: 'opening' });

  const openBooks = useCallback(
    async (notice?: ReloadNotice) => {
      try {
        setState(createOpenState(await openServices(device), notice));
        return true;
      } catch (error) {
        setState({ status: 'failed', error });
        return false;
      }
    },
    [device],
  );

  useEffect(() => {
    // Temporary files are removed at launch, when none can be in use.
    void removeTemporaryData(device)
      .catch(noop)
      .then(() => openBooks());
  }, [device, openBooks]);

  // A toast shown before the reload would unmount with the old screens.
  useEffect(() => {
    if (state.status === 'open' && state.notice) {
      showToast(state.notice.message, { tone: state.notice.tone });
    }
  }, [state]);

  const services = state.status === 'open' ? state.services : null;
  const lifecycle = useMemo<BooksLifecycle | null>(
    () =>
      services && {
        reloadBooks: notice => setState(createOpenState(services, notice)),
        async handleDatabaseError(error) {
          if (isCorruptionError(error)) {
            // The screens unmount first, so that none queries a closed database.
            setState({ status: 'opening' });
            await services.maintenanceMutex
              .runExclusive(() => services.db.destroy())
              .catch(noop);
            setState({ status: 'failed', error });
          }
        },
      },
    [services],
  );

  return { state, lifecycle, openBooks };
}
