import { useState } from 'react';
import { Button } from '../components/buttons/Button.js';
import { ChipGroup } from '../components/inputs/ChipGroup.js';
import { Sheet } from '../components/modals/Sheet.js';
import { usePurchaseService } from '../hooks/usePurchaseService.js';
import { FAKE_BILLING_MODES } from './fakeBilling.js';

const MODE_OPTIONS = FAKE_BILLING_MODES.map((mode) => ({ value: mode, label: mode }));

/** The controls of the stand-ins, shown at the end of the More tab. */
export function DevPanel({ billingControls }) {
  const { completePurchases } = usePurchaseService();
  const [isOpen, setIsOpen] = useState(false);
  const [mode, setMode] = useState(billingControls.getMode);

  function changeMode(nextMode) {
    billingControls.setMode(nextMode);
    setMode(nextMode);
  }

  async function renewSubscription() {
    await billingControls.renewSubscription();
    await completePurchases();
    setIsOpen(false);
  }

  return (
    <>
      <Button variant="text" icon="construct-outline" label="Dev panel" onPress={() => setIsOpen(true)} />
      {isOpen ? (
        <Sheet title="Dev panel" onClose={() => setIsOpen(false)}>
          <ChipGroup
            label="Fake store response"
            hint="With “interrupt”, the store charges and never answers. Restart the app to complete the purchase."
            options={MODE_OPTIONS}
            value={mode}
            onChange={changeMode}
          />
          <Button variant="tinted" label="Renew the plan bought since start-up" onPress={renewSubscription} />
        </Sheet>
      ) : null}
    </>
  );
}
