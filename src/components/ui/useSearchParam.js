import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';

const DEBOUNCE_DELAY_MS = 250;

/**
 * Keeps a SearchField in the route's `search` parameter. `search` is the applied value, which
 * follows the typed text after a pause; spread `fieldProps` on the field.
 */
export function useSearchParam() {
  const navigation = useNavigation();
  const search = useRoute().params?.search ?? '';
  const [text, setText] = useState(search);
  const appliedSearchRef = useRef(search);
  const timerRef = useRef(null);

  // A link, Back or "Clear filters" changes the parameter without typing.
  useEffect(() => {
    if (search !== appliedSearchRef.current) {
      clearTimeout(timerRef.current);
      appliedSearchRef.current = search;
      setText(search);
    }
  }, [search]);
  useEffect(() => () => clearTimeout(timerRef.current), []);

  function changeText(nextText) {
    setText(nextText);
    clearTimeout(timerRef.current);
    timerRef.current = setTimeout(() => {
      appliedSearchRef.current = nextText.trim();
      navigation.setParams({ search: nextText.trim() || undefined });
    }, DEBOUNCE_DELAY_MS);
  }

  return { search, fieldProps: { value: text, onChangeText: changeText } };
}
