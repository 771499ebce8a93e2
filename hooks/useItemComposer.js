import { parseListText } from '@sobrou/domain/lists/listText';
import { capitalizeFirstLetter } from '@sobrou/domain/titleCase';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useSession } from '../contexts/SessionContext.js';
import { addListItems, saveListDraft } from '../services/repositories/shoppingLists.js';

/**
 * The state of a list's input. `outcome` describes the last addition: `addedItems`, `rejectedLines` or `error`.
 * Text that was not added stays in the input, also after leaving the screen.
 */
export function useItemComposer(list) {
  const { store } = useSession();
  const [text, setText] = useState(list.draftText);
  const [outcome, setOutcome] = useState({});
  const { items: typedItems, rejectedLines } = useMemo(() => parseListText(text), [text]);

  // The store is already closed when the screen unmounts at sign-out.
  const saveDraft = useEffectEvent(
    () => text !== list.draftText && saveListDraft(store, list.id, text).catch(() => {}),
  );
  useEffect(() => () => void saveDraft(), []);

  /** Clears the input before the write, so that the next item can be typed at once. */
  async function addItems(items) {
    const addedItems = items.map((item) => ({ ...item, label: capitalizeFirstLetter(item.label) }));
    const remainingText = rejectedLines.map((line) => line.text).join('\n');
    setText(remainingText);
    setOutcome({ addedItems, rejectedLines });
    try {
      await addListItems(store, list.id, addedItems);
    } catch (error) {
      setText((newerText) => (newerText === remainingText ? text : `${text}\n${newerText}`));
      setOutcome({ error });
    }
  }

  function changeText(nextText) {
    setText(nextText);
    setOutcome({});
  }

  return { text, typedItems, outcome, changeText, addItems, submitText: () => addItems(typedItems) };
}
