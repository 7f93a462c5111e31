import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { SWATCHES } from '../../domain/swatches';
import { colorSchema } from '../../domain/validation';
import { radii } from '../../theme/scales';
import { Icon } from '../ui/Icon';
import { InputBox } from '../ui/InputBox';
import { TileGroup } from '../ui/TileGroup';
import { FieldFrame } from './FieldFrame';
import type { FieldProps } from './fieldProps';

type SwatchName = keyof typeof SWATCHES;

const SWATCH_NAMES = Object.keys(SWATCHES) as SwatchName[];
const SWATCH_SIZE = 40;
const PREVIEW_SIZE = 22;

interface ColorFieldProps<
  Values extends FieldValues,
> extends FieldProps<Values> {
  swatches?: Record<SwatchName, string>;
  /** Adds a text box with this label, for any other color. */
  hexLabel?: string;
}

function normalizeHexText(text: string): string {
  return `#${text.replace(/[#\s]/g, '')}`;
}

export function ColorField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  swatches = SWATCHES,
  hexLabel,
}: ColorFieldProps<Values>) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const color: string = field.value;
  const previewColor = colorSchema.safeParse(color).data ?? 'transparent';

  return (
    <>
      <FieldFrame label={label} hint={hint}>
        <TileGroup
          label={label}
          options={SWATCH_NAMES.map(swatchName => ({
            value: swatches[swatchName],
            label: t(`categories.colors.${swatchName}`),
          }))}
          value={color.toUpperCase()}
          onChange={field.onChange}
          renderTile={(swatch, isSelected) => (
            <Swatch $color={swatch} $size={SWATCH_SIZE}>
              {isSelected && <Icon name="check" color="onHeader" />}
            </Swatch>
          )}
        />
      </FieldFrame>
      {hexLabel !== undefined && (
        <FieldFrame label={hexLabel} error={fieldState.error?.message}>
          <InputBox
            ref={field.ref}
            aria-label={hexLabel}
            value={color}
            onChangeText={text => field.onChange(normalizeHexText(text))}
            isInvalid={fieldState.invalid}
            autoCapitalize="characters"
            autoCorrect={false}
            leading={<Swatch $color={previewColor} $size={PREVIEW_SIZE} />}
          />
        </FieldFrame>
      )}
    </>
  );
}

const Swatch = styled.View<{ $color: string; $size: number }>`
  width: ${({ $size }) => $size}px;
  height: ${({ $size }) => $size}px;
  align-items: center;
  justify-content: center;
  border-radius: ${radii.round}px;
  background-color: ${({ $color }) => $color};
`;
