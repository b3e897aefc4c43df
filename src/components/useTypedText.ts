import {useState} from 'react';

interface TypedText {
  text: string | undefined;
  setTypedText(text: string): void;
}

/** Holds an input's text while `value` lags behind it. Any `value` that was not typed replaces it. */
export function useTypedText(value: string | undefined): TypedText {
  const [previousValue, setPreviousValue] = useState(value);
  // The typed texts that `value` has not reached yet, oldest first.
  const [pendingTexts, setPendingTexts] = useState<string[]>([]);
  if (value !== previousValue) {
    const index = pendingTexts.lastIndexOf(value ?? '');
    setPreviousValue(value);
    setPendingTexts(index === -1 ? [] : pendingTexts.slice(index + 1));
  }
  return {
    text: pendingTexts.at(-1) ?? value,
    setTypedText: text => setPendingTexts(texts => [...texts, text]),
  };
}
