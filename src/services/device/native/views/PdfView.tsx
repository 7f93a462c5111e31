import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import PdfRendererView from 'react-native-pdf-renderer';
import styled from 'styled-components/native';
import { spacing } from '../../../../theme/scales';
import { getColor } from '../../../../theme/theme';
import { typography } from '../../../../theme/typography';
import type { FilePath } from '../../files';
import type { PdfViewProps } from '../../views';
import { toAbsolutePath, toFileUri } from '../sandbox';

/** iOS parses the source as a URL, while Android does not percent-decode it. */
function toSource(path: FilePath): string {
  return Platform.OS === 'android' ? toAbsolutePath(path) : toFileUri(path);
}

export function PdfView({ path, accessibilityLabel }: PdfViewProps) {
  const { t } = useTranslation();
  const [failedPath, setFailedPath] = useState<FilePath>();

  if (failedPath === path) {
    return (
      <ErrorText role="alert">{t('device.errors.pdfUnreadable')}</ErrorText>
    );
  }
  return (
    // Android draws the pages as images. On iOS, VoiceOver reads their text.
    <Container
      accessible={Platform.OS === 'android'}
      aria-label={accessibilityLabel}
    >
      <Pages
        testID="pdfPages"
        source={toSource(path)}
        onError={() => setFailedPath(path)}
      />
    </Container>
  );
}

const Container = styled.View`
  flex: 1;
`;

const Pages = styled(PdfRendererView)`
  background-color: ${getColor('inset')};
`;

const ErrorText = styled.Text`
  flex: 1;
  padding: ${spacing.xxxl}px;
  color: ${getColor('textSecondary')};
  font-family: ${typography.body.font};
  font-size: ${typography.body.size}px;
  text-align: center;
`;
