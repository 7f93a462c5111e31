import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MAX_ATTACHMENT_BYTES } from '../../domain/fileSize';
import type { FileInput } from '../../domain/storedFile';
import { useServices } from '../../state/services';
import { sizes } from '../../theme/scales';
import { Column } from '../layout/Column';
import { Row } from '../layout/Row';
import { withErrorToast } from '../modals/toast';
import { Button } from '../ui/Button';
import { FileImage } from '../ui/FileImage';
import { IconButton } from '../ui/IconButton';
import { FieldFrame } from './FieldFrame';
import type { FieldProps } from './fieldProps';

// Sharp in print, and small enough to embed in every PDF.
const LOGO_MAX_DIMENSION = 800;

export function LogoField<Values extends FieldValues>({
  control,
  name,
}: Pick<FieldProps<Values>, 'control' | 'name'>) {
  const { t } = useTranslation();
  const { pickers } = useServices();
  const { field } = useController({ control, name });
  const logo: FileInput | null = field.value;

  const handlePick = withErrorToast(async () => {
    const file = await pickers.pickPhoto({
      source: 'library',
      maxDimension: LOGO_MAX_DIMENSION,
      maxSizeBytes: MAX_ATTACHMENT_BYTES,
    });
    if (file) {
      field.onChange(file);
    }
  });

  return (
    <FieldFrame label={t('common.logo.label')} hint={t('common.logo.hint')}>
      <Row>
        {logo && (
          <FileImage
            path={logo.path}
            label={t('common.logo.label')}
            size={sizes.control}
            fit="contain"
          />
        )}
        <Column isFlexible>
          <Button
            variant="soft"
            icon="image-outline"
            label={t(logo ? 'common.logo.change' : 'common.logo.add')}
            onPress={handlePick}
          />
        </Column>
        {logo && (
          <IconButton
            icon="trash-can-outline"
            label={t('common.logo.remove')}
            onPress={() => field.onChange(null)}
          />
        )}
      </Row>
    </FieldFrame>
  );
}
