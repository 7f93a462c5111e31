import debounce from 'lodash/debounce';
import { useEffect, useMemo, useState } from 'react';

const SEARCH_DEBOUNCE_MS = 120;

/** `text` follows each keystroke; `search` skips those that come in quick succession. */
export function useDebouncedSearch() {
  const [text, setText] = useState('');
  const [search, setSearch] = useState('');
  const scheduleSearch = useMemo(
    () => debounce(setSearch, SEARCH_DEBOUNCE_MS, { leading: true }),
    [],
  );
  useEffect(() => scheduleSearch.cancel, [scheduleSearch]);

  function changeText(nextText: string) {
    setText(nextText);
    scheduleSearch(nextText.trim());
    if (nextText === '') {
      scheduleSearch.flush();
    }
  }

  return { text, search, changeText };
}
