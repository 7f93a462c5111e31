import { useIsFocused } from '@react-navigation/native';
import { QueryContent, type QueryContentProps } from './QueryContent';
import { StackScreen } from './StackScreen';

/** For a pushed screen whose header depends on its data. `children` renders the whole screen. */
export function ScreenLoader<Data>({
  query,
  children,
}: QueryContentProps<Data>) {
  // A screen that deleted its own record keeps its content while it animates out.
  const hasVisibleError = useIsFocused() && query.error !== null;
  if (query.data !== undefined && !hasVisibleError) {
    return children(query.data);
  }
  return (
    <StackScreen title="">
      <QueryContent query={query}>{children}</QueryContent>
    </StackScreen>
  );
}
