import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import type { FileInput } from '../../domain/storedFile';
import { useOpenFile } from '../../state/files';
import { sizes, spacing } from '../../theme/scales';
import { Row } from '../layout/Row';
import { withErrorToast } from '../modals/toast';
import { FileImage } from '../ui/FileImage';
import { IconButton } from '../ui/IconButton';
import { IconCircle } from '../ui/IconCircle';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface AttachmentRowProps {
  file: FileInput;
  onRemove: () => void;
}

export function AttachmentRow({ file, onRemove }: AttachmentRowProps) {
  const { t } = useTranslation();
  const openFile = useOpenFile();
  const { name, path, mimeType } = file;
  return (
    <Row>
      <Opener
        aria-label={t('common.attachments.open', { name })}
        onPress={withErrorToast(() => openFile(file))}
      >
        {mimeType.startsWith('image/') ? (
          <FileImage path={path} label={name} size={sizes.control} />
        ) : (
          <IconCircle
            icon="file-document-outline"
            color="info"
            size={sizes.control}
          />
        )}
        <Text variant="label" numberOfLines={2}>
          {name}
        </Text>
      </Opener>
      <IconButton
        icon="close"
        label={t('common.removeNamed', { name })}
        onPress={onRemove}
      />
    </Row>
  );
}

const Opener = styled(Touchable)`
  flex: 1;
  flex-direction: row;
  align-items: center;
  gap: ${spacing.md}px;
`;
