import { QueryClientProvider } from '@tanstack/react-query';
import { type PropsWithChildren, useEffect, useState } from 'react';
import type { DeviceServices } from '../../services/device/deviceServices';
import { openServices, type Services } from '../../services/services';
import { createQueryClient } from '../../state/queryClient';
import { ServicesContext } from '../../state/services';

interface ServicesProviderProps extends PropsWithChildren {
  device: DeviceServices;
}

export function ServicesProvider({ device, children }: ServicesProviderProps) {
  const [services, setServices] = useState<Services | null>(null);
  const [queryClient] = useState(createQueryClient);

  useEffect(() => {
    void openServices(device).then(setServices);
  }, [device]);

  return (
    services && (
      <ServicesContext value={services}>
        <QueryClientProvider client={queryClient}>
          {children}
        </QueryClientProvider>
      </ServicesContext>
    )
  );
}
