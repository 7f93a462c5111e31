import { ScreenLoader } from '../../components/layout/ScreenLoader';
import { useBusinessEditorData } from '../../state/businesses';
import type { ScreenProps } from '../navigation';
import { BusinessForm } from './editor/BusinessForm';

export function BusinessEditorScreen({ route }: ScreenProps<'BusinessEditor'>) {
  return (
    <ScreenLoader query={useBusinessEditorData(route.params.id)}>
      {saved => <BusinessForm saved={saved} />}
    </ScreenLoader>
  );
}
