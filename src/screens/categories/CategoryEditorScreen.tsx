import { ScreenLoader } from '../../components/layout/ScreenLoader';
import { useCategoryEditorData } from '../../state/categories';
import type { ScreenProps } from '../navigation';
import { CategoryForm } from './CategoryForm';

export function CategoryEditorScreen({ route }: ScreenProps<'CategoryEditor'>) {
  const { id, type = 'expense' } = route.params;

  return (
    <ScreenLoader query={useCategoryEditorData(id)}>
      {saved => <CategoryForm saved={saved} initialType={type} />}
    </ScreenLoader>
  );
}
