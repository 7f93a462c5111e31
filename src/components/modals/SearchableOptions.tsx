import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { type ReactElement, useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { foldText, matchesSearch } from '../../domain/text';
import { sizes } from '../../theme/scales';
import { MenuRow } from '../lists/MenuRow';
import type { Option } from '../ui/option';
import { SearchBox } from '../ui/SearchBox';
import { Text } from '../ui/Text';
import { PinnedSheetHeader } from './PinnedSheetHeader';
import { SheetStateContext } from './sheetContexts';

// Enough rows to fill a tall phone.
const INITIAL_ROW_COUNT = 14;
// In viewport heights. Mounting rows during the animation would drop its frames.
const RENDER_WINDOW_SIZES = { opening: 1, open: 5 };

export interface CreateOptionAction {
  label: string;
  /** `name` is what was typed in the search box, and may be empty. */
  onPress: (name: string) => void;
}

interface SearchableOptionsProps<Value> {
  title: string;
  options: readonly Option<Value>[];
  isLoading: boolean;
  renderOption: (option: Option<Value>) => ReactElement;
  createAction?: CreateOptionAction;
  footer?: ReactElement;
  onClose: () => void;
}

export function SearchableOptions<Value>({
  title,
  options,
  isLoading,
  renderOption,
  createAction,
  footer,
  onClose,
}: SearchableOptionsProps<Value>) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const sheetState = useContext(SheetStateContext) ?? 'open';
  const [search, setSearch] = useState('');
  const name = search.trim();
  const foldedName = foldText(name);
  const matches = name
    ? options.filter(({ label, description = '' }) =>
        matchesSearch(`${label} ${description}`, name),
      )
    : options;
  const hasExactMatch =
    name !== '' && matches.some(({ label }) => foldText(label) === foldedName);

  const createRow = createAction && !hasExactMatch && (
    <MenuRow
      icon="plus"
      label={name ? t('common.addNamed', { name }) : createAction.label}
      onPress={() => {
        onClose();
        createAction.onPress(name);
      }}
    />
  );
  const emptyMessage = (!createAction || !name) && (
    <Text color="textSecondary">
      {t(name ? 'common.noMatches' : 'common.nothingToChoose')}
    </Text>
  );

  return (
    <>
      <PinnedSheetHeader title={title} onClose={onClose}>
        <SearchBox
          label={t('common.search')}
          value={search}
          onChange={setSearch}
        />
      </PinnedSheetHeader>
      {!isLoading && (
        <BottomSheetFlatList<Option<Value>>
          data={matches}
          keyExtractor={option => String(option.value)}
          renderItem={({ item }) => renderOption(item)}
          ListFooterComponent={name && createRow ? createRow : footer}
          ListHeaderComponent={name ? null : createRow || null}
          ListEmptyComponent={emptyMessage || null}
          initialNumToRender={INITIAL_ROW_COUNT}
          windowSize={RENDER_WINDOW_SIZES[sheetState]}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{
            paddingHorizontal: sizes.gutter,
            paddingBottom: sizes.gutter + insets.bottom,
          }}
        />
      )}
    </>
  );
}
