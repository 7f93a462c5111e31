import { PortalProvider } from '@gorhom/portal';
import { type PropsWithChildren, useCallback, useMemo, useState } from 'react';
import styled from 'styled-components/native';
import { SheetStackContext } from './sheetContexts';

/** Hosts the sheets, and hides what they cover from screen readers. */
export function SheetProvider({ children }: PropsWithChildren) {
  const [sheetIds, setSheetIds] = useState<string[]>([]);
  const topSheetId = sheetIds.at(-1);

  const registerSheet = useCallback((id: string) => {
    setSheetIds(ids => [...ids, id]);
    return () => setSheetIds(ids => ids.filter(otherId => otherId !== id));
  }, []);
  const stack = useMemo(
    () => ({ topSheetId, registerSheet }),
    [topSheetId, registerSheet],
  );

  return (
    <SheetStackContext value={stack}>
      <PortalProvider>
        <Content collapsable={false} aria-hidden={topSheetId !== undefined}>
          {children}
        </Content>
      </PortalProvider>
    </SheetStackContext>
  );
}

const Content = styled.View`
  flex: 1;
`;
