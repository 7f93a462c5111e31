import { useNavigation } from '@react-navigation/native';
import { QueryContent, type QueryContentProps } from './QueryContent';
import { StackScreen } from './StackScreen';

/** For a pushed screen whose header depends on its data. `children` renders the whole screen. */
export function ScreenLoader<Data>({
  query,
  children,
}: QueryContentProps<Data>) {
  const navigation = useNavigation();
  // A screen that deleted its own record keeps its content while it animates out.
  const hasVisibleError = query.error !== null && navigation.isFocused();
  if (query.data !== undefined && !hasVisibleError) {
    return children(query.data);
  }
  return (
    <StackScreen title="">
      <QueryContent query={query}>{children}</QueryContent>
    </StackScreen>
  );
}
