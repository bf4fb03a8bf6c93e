import { useCallback, useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

const DEBOUNCE_MS = 200;

/** `searchText` follows `inputText` after a debounce, or at once on submit. */
export function useSearchText(initialText: string) {
  const [inputText, setInputText] = useState(initialText);
  const [searchText, setSearchText] = useState(initialText.trim());
  const [isSubmitted, setSubmitted] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setSearchText(inputText.trim()), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [inputText]);

  function changeText(text: string) {
    setInputText(text);
    setSubmitted(false);
  }

  const submitText = useCallback((text: string) => {
    Keyboard.dismiss();
    setInputText(text);
    setSearchText(text.trim());
    setSubmitted(true);
  }, []);

  return { inputText, searchText, isSubmitted, changeText, submitText };
}
