import { useAppNavigation } from '../navigation';

/** After a deletion: goes back to below the first screen whose params name the record. */
export function useCloseRecordScreens() {
  const navigation = useAppNavigation();

  return (recordId: string) => {
    const { routes } = navigation.getState();
    const firstIndex = routes.findIndex(route =>
      Object.values(route.params ?? {}).includes(recordId),
    );
    navigation.pop(routes.length - firstIndex);
  };
}
