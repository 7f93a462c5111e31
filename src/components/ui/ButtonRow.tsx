import { Children, type PropsWithChildren } from 'react';
import styled from 'styled-components/native';
import { Row } from '../layout/Row';

/** Buttons share the width, and wrap when their labels do not fit. */
export function ButtonRow({ children }: PropsWithChildren) {
  return (
    <Row canWrap>
      {Children.map(children, child => child && <Cell>{child}</Cell>)}
    </Row>
  );
}

const Cell = styled.View`
  flex-grow: 1;
  max-width: 100%;
`;
