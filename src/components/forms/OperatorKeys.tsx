import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { radii, sizes } from '../../theme/scales';
import { getColor } from '../../theme/theme';
import { Row } from '../layout/Row';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

const OPERATORS = [
  { name: 'add', symbol: '+', icon: 'plus' },
  { name: 'subtract', symbol: '−', icon: 'minus' },
  { name: 'multiply', symbol: '×', icon: 'close' },
  { name: 'divide', symbol: '÷', icon: 'division' },
] as const;

interface OperatorKeysProps {
  onPress: (symbol: string) => void;
}

/** A decimal keypad has no operator keys. */
export function OperatorKeys({ onPress }: OperatorKeysProps) {
  const { t } = useTranslation();
  return (
    <Row gap="xs">
      {OPERATORS.map(({ name, symbol, icon }) => (
        <Key
          key={name}
          aria-label={t(`money.operators.${name}`)}
          onPress={() => onPress(symbol)}
        >
          <Icon name={icon} size={20} />
        </Key>
      ))}
    </Row>
  );
}

const Key = styled(Touchable)`
  flex: 1;
  height: ${sizes.touchTarget}px;
  align-items: center;
  justify-content: center;
  border-radius: ${radii.control}px;
  background-color: ${getColor('inset')};
`;
