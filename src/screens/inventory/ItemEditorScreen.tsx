import { ScreenLoader } from '../../components/layout/ScreenLoader';
import { useItemEditorData } from '../../state/items';
import type { ScreenProps } from '../navigation';
import { ItemForm } from './editor/ItemForm';

export function ItemEditorScreen({ route }: ScreenProps<'ItemEditor'>) {
  return (
    <ScreenLoader query={useItemEditorData(route.params.id)}>
      {saved => <ItemForm saved={saved} />}
    </ScreenLoader>
  );
}
