import { ScreenLoader } from '../../components/layout/ScreenLoader';
import { useContactEditorData } from '../../state/contacts';
import type { ScreenProps } from '../navigation';
import { ContactForm } from './ContactForm';

export function ContactEditorScreen({ route }: ScreenProps<'ContactEditor'>) {
  const { id, kind = 'client' } = route.params;

  return (
    <ScreenLoader query={useContactEditorData(id)}>
      {saved => <ContactForm saved={saved} initialKind={kind} />}
    </ScreenLoader>
  );
}
