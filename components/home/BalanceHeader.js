import { useProfile } from '../../contexts/SessionContext.js';
import { useDeviceSetting } from '../../hooks/useDeviceSetting.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { IconOnlyButton } from '../buttons/IconOnlyButton.js';
import { AppText } from '../common/AppText.js';
import { HeaderSurface } from '../common/HeaderSurface.js';
import { Column, Row } from '../common/Layout.js';
import { Money } from '../common/Money.js';
import { SyncIndicator } from '../sync/SyncIndicator.js';

const TEXT_PROPS = { color: 'onBrand', maxFontSizeMultiplier: 1.3 };

/** `balanceCents` is undefined until it has loaded. */
export function BalanceHeader({ balanceCents }) {
  const { t } = useTranslation();
  const [firstName] = useProfile().displayName.trim().split(/\s/);
  const [areAmountsHidden, setAreAmountsHidden] = useDeviceSetting('areAmountsHidden');
  return (
    <HeaderSurface>
      <Row align="flex-start">
        <Column flex={1} gap="sm">
          <AppText role="heading" variant="title" {...TEXT_PROPS}>
            {t('home.greeting', { name: firstName })}
          </AppText>
          <AppText variant="small" {...TEXT_PROPS}>
            {t('home.balance')}
          </AppText>
        </Column>
        <Row>
          <SyncIndicator />
          <IconOnlyButton
            role="switch"
            aria-checked={Boolean(areAmountsHidden)}
            icon={areAmountsHidden ? 'eye-off-outline' : 'eye-outline'}
            tone="onBrand"
            label={t('home.hideAmounts')}
            onPress={() => setAreAmountsHidden(!areAmountsHidden)}
          />
        </Row>
      </Row>
      <Column style={AMOUNT_STYLE}>
        {balanceCents === undefined ? null : (
          <Money variant="display" cents={balanceCents} testID="home-balance" {...TEXT_PROPS} />
        )}
      </Column>
    </HeaderSurface>
  );
}

const AMOUNT_STYLE = { minHeight: 36, marginTop: -10 };
