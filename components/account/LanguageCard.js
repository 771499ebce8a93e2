import { useDeviceSetting } from '../../hooks/useDeviceSetting.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { SectionCard } from '../cards/SectionCard.js';
import { ChipGroup } from '../inputs/ChipGroup.js';

// Each language is named in itself, so that its speakers can find it.
const LANGUAGE_OPTIONS = [
  { value: 'pt-BR', label: 'Português' },
  { value: 'en', label: 'English' },
];

export function LanguageCard() {
  const { t, language } = useTranslation();
  const [, setLanguage] = useDeviceSetting('language');
  const title = t('account.language');
  return (
    <SectionCard title={title}>
      <ChipGroup
        isSegmented
        isLabelHidden
        label={title}
        options={LANGUAGE_OPTIONS}
        value={language}
        onChange={setLanguage}
      />
    </SectionCard>
  );
}
