import { useState } from 'react';
import { useStore } from 'zustand';
import { BYTES_PER_MEMORY_MB } from '../../src/constants/units';
import { THERMAL_STATES } from '../../src/types/thermal';
import { getErrorMessage } from '../../src/utils/errors';
import { formatMemorySize } from '../../src/utils/formatQuantity';
import { FAKE_BILLING_MODES } from '../billing.fake';
import type { PreviewControls } from '../preview/previewControls';
import { CheckboxField, SelectField, UrlField } from './PanelFields';

const RAM_SIZES_MB = [null, 128, 256, 512, 2048, 4096, 8192];
const CHECKBOXES = [
  { key: 'isOffline', label: 'Offline' },
  { key: 'isLowPowerMode', label: 'Low-power mode' },
  { key: 'isBackground', label: 'App in background' },
] as const;

function formatRamSize(sizeMB: number | null): string {
  return sizeMB === null
    ? 'This computer'
    : formatMemorySize(sizeMB * BYTES_PER_MEMORY_MB);
}

interface Props {
  controls: PreviewControls;
}

export function ControlPanel({ controls }: Props) {
  const { billing, sampleUrls, setConditions } = controls;
  const conditions = useStore(controls.conditions);
  const [isBusy, setIsBusy] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function runAction(action: () => unknown) {
    setIsBusy(true);
    setErrorMessage(null);
    try {
      await action();
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    } finally {
      setIsBusy(false);
    }
  }

  function renderButtons(actions: Record<string, () => unknown>) {
    return (
      <div className="panel-buttons">
        {Object.entries(actions).map(([label, action]) => (
          <button
            key={label}
            disabled={isBusy}
            onClick={() => runAction(action)}
          >
            {label}
          </button>
        ))}
      </div>
    );
  }

  return (
    <>
      {errorMessage && <p role="alert">{errorMessage}</p>}
      <h2>Samples</h2>
      <section>
        <UrlField label="Hub URL" url={sampleUrls.repositoryUrl} />
        <UrlField label="Direct URL" url={sampleUrls.fileUrls[1] ?? ''} />
        {renderButtons({
          'Add sample models and a plan': () => controls.addSamples(),
        })}
      </section>
      <h2>Device</h2>
      <section>
        <SelectField
          label="Thermal state"
          value={conditions.thermalState}
          options={THERMAL_STATES}
          onChange={thermalState => setConditions({ thermalState })}
        />
        <SelectField
          label="RAM"
          value={conditions.totalRamMB}
          options={RAM_SIZES_MB}
          formatOption={formatRamSize}
          onChange={totalRamMB => setConditions({ totalRamMB })}
        />
        {CHECKBOXES.map(({ key, label }) => (
          <CheckboxField
            key={key}
            label={label}
            isChecked={conditions[key]}
            onChange={isChecked => setConditions({ [key]: isChecked })}
          />
        ))}
        {renderButtons({
          Kill: () => controls.killApp(),
          'Kill for memory': () => controls.killApp('lowMemory'),
          Reinstall: controls.reinstallApp,
        })}
      </section>
      <h2>Store</h2>
      <section>
        <SelectField
          label="Billing mode"
          value={conditions.billingMode}
          options={FAKE_BILLING_MODES}
          onChange={billingMode => setConditions({ billingMode })}
        />
        {renderButtons({
          'Approve pending': billing.approvePendingPurchase,
          Refund: billing.refundPurchase,
        })}
      </section>
    </>
  );
}
