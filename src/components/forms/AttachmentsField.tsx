import { useRef } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MAX_ATTACHMENT_BYTES } from '../../domain/fileSize';
import type { FileInput } from '../../domain/storedFile';
import type { PickedFile } from '../../services/device/pickers';
import { useServices } from '../../state/services';
import { Row } from '../layout/Row';
import { withErrorToast } from '../modals/toast';
import { Chip } from '../ui/Chip';
import { AttachmentRow } from './AttachmentRow';
import { FieldFrame } from './FieldFrame';
import type { FieldProps } from './fieldProps';

const SIZE_LIMIT = { maxSizeBytes: MAX_ATTACHMENT_BYTES };
// Keeps a receipt's small print readable at a fraction of a full photo's size.
const PHOTO_LIMITS = { ...SIZE_LIMIT, maxDimension: 2400 };

export function AttachmentsField<Values extends FieldValues>({
  control,
  name,
}: Pick<FieldProps<Values>, 'control' | 'name'>) {
  const { t } = useTranslation();
  const { pickers } = useServices();
  const { field, fieldState } = useController({ control, name });
  const files: FileInput[] = field.value;
  // The list can change while a picked file is still being copied.
  const latestFilesRef = useRef(files);
  latestFilesRef.current = files;

  const attachFile = withErrorToast(
    async (selection: Promise<PickedFile | null>) => {
      const file = await selection;
      if (file) {
        field.onChange([...latestFilesRef.current, file]);
      }
    },
  );

  return (
    <FieldFrame
      label={t('common.attachments.label')}
      error={fieldState.error?.message}
    >
      {files.map(file => (
        <AttachmentRow
          key={file.path}
          file={file}
          onRemove={() => field.onChange(files.filter(other => other !== file))}
        />
      ))}
      <Row canWrap>
        <Chip
          isStretched
          icon="camera-outline"
          label={t('common.attachments.camera')}
          onPress={() =>
            attachFile(pickers.pickPhoto({ ...PHOTO_LIMITS, source: 'camera' }))
          }
        />
        <Chip
          isStretched
          icon="image-outline"
          label={t('common.attachments.photos')}
          onPress={() =>
            attachFile(
              pickers.pickPhoto({ ...PHOTO_LIMITS, source: 'library' }),
            )
          }
        />
        <Chip
          isStretched
          icon="paperclip"
          label={t('common.attachments.files')}
          onPress={() => attachFile(pickers.pickDocument(SIZE_LIMIT))}
        />
      </Row>
    </FieldFrame>
  );
}
