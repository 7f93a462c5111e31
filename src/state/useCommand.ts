import { useMutation } from '@tanstack/react-query';
import type { Services } from '../services/services';
import { useServices } from './services';

/** Binds a command to the services. Queries refresh after it succeeds. */
export function useCommand<Input, Result>(
  command: (services: Services, input: Input) => Promise<Result>,
): (input: Input) => Promise<Result> {
  const services = useServices();
  return useMutation({ mutationFn: (input: Input) => command(services, input) })
    .mutateAsync;
}
