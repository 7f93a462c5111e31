import styled from 'styled-components/native';
import type { FilePath } from '../../domain/storedFile';
import { useImageUri } from '../../state/files';
import { radii } from '../../theme/scales';
import { getColor } from '../../theme/theme';

interface FileImageProps {
  path: FilePath;
  label: string;
  size: number;
  fit?: 'cover' | 'contain';
}

export function FileImage({
  path,
  label,
  size,
  fit = 'cover',
}: FileImageProps) {
  const uri = useImageUri(path);
  return (
    <Frame $size={size}>
      {uri !== undefined && (
        <Thumbnail
          source={{ uri }}
          aria-label={label}
          resizeMode={fit}
          // Decodes at thumbnail size on Android instead of full size.
          resizeMethod="resize"
        />
      )}
    </Frame>
  );
}

// White in both themes, so that a dark logo stays visible.
const Frame = styled.View<{ $size: number }>`
  width: ${({ $size }) => $size}px;
  height: ${({ $size }) => $size}px;
  overflow: hidden;
  border: 1px solid ${getColor('border')};
  border-radius: ${radii.control}px;
  background-color: ${getColor('onHeader')};
`;

const Thumbnail = styled.Image`
  flex: 1;
`;
