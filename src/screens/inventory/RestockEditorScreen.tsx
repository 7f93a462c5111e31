import { ScreenLoader } from '../../components/layout/ScreenLoader';
import { useRestockEditorData } from '../../state/items';
import type { ScreenProps } from '../navigation';
import { RestockForm } from './restock/RestockForm';

export function RestockEditorScreen({
  route: { params },
}: ScreenProps<'RestockEditor'>) {
  return (
    <ScreenLoader query={useRestockEditorData(params.id)}>
      {saved => <RestockForm saved={saved} params={params} />}
    </ScreenLoader>
  );
}
