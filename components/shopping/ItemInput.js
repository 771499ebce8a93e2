import { formatItemLine, truncateText } from '@sobrou/domain/lists/listItems';
import { MAX_PASTED_ITEM_COUNT } from '@sobrou/domain/lists/listText';
import { Platform } from 'react-native';
import { useTranslation } from '../../hooks/useTranslation.js';
import { IconOnlyButton } from '../buttons/IconOnlyButton.js';
import { TextField } from '../inputs/TextField.js';

const MAX_VISIBLE_LINE_COUNT = 4;
const MAX_QUOTED_LENGTH = 30;
const INPUT_STYLE = { maxHeight: 112, paddingTop: 14, paddingBottom: 14 };

function describeAddition(addedItems, t) {
  if (addedItems.length === 0) return t('shopping.input.hint');
  return t('shopping.input.added', { count: addedItems.length, item: formatItemLine(addedItems[0]) });
}

/** The field is multiline so that a paste keeps its line breaks; Enter still submits it. */
export function ItemInput({ composer, isHistoryOpen, onToggleHistory }) {
  const { t, describeError } = useTranslation();
  const { text, outcome, changeText, submitText } = composer;
  const { addedItems = [], rejectedLines: [rejectedLine] = [], error } = outcome;
  const rejectionMessage =
    rejectedLine &&
    t(`shopping.input.errors.${rejectedLine.error}`, {
      text: truncateText(rejectedLine.text, MAX_QUOTED_LENGTH),
      maxCount: MAX_PASTED_ITEM_COUNT,
    });

  // react-native-web ignores `submitBehavior` and does not grow a multiline input.
  const webProps = {
    rows: Math.min(text.split('\n').length, MAX_VISIBLE_LINE_COUNT),
    onKeyPress(event) {
      if (event.key !== 'Enter' || event.shiftKey || event.nativeEvent.isComposing) return;
      event.preventDefault();
      submitText();
    },
  };

  const buttons = text ? (
    <>
      <IconOnlyButton
        icon="close-circle"
        tone="textSecondary"
        label={t('common.clear')}
        onPress={() => changeText('')}
      />
      <IconOnlyButton icon="add" label={t('common.add')} onPress={submitText} />
    </>
  ) : (
    <IconOnlyButton
      icon={isHistoryOpen ? 'close' : 'time-outline'}
      label={t(isHistoryOpen ? 'shopping.input.closeHistory' : 'shopping.input.openHistory')}
      onPress={onToggleHistory}
    />
  );

  return (
    <TextField
      isLabelHidden
      multiline
      submitBehavior="submit"
      enterKeyHint="done"
      autoComplete="off"
      testID="list-item-input"
      label={t('shopping.input.label')}
      placeholder={t('shopping.input.label')}
      hint={describeAddition(addedItems, t)}
      error={error ? describeError(error) : rejectionMessage}
      style={INPUT_STYLE}
      trailing={buttons}
      value={text}
      onChange={changeText}
      onSubmitEditing={submitText}
      {...(Platform.OS === 'web' && webProps)}
    />
  );
}
