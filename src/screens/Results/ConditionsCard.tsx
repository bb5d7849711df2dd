import { AppText, DetailRow, Disclosure, RowGroup } from '../../components/ui';
import type { PlanSettings } from '../../types/plan';
import type { BenchmarkRun, RunEnvironment } from '../../types/run';
import { formatDuration, formatNumber } from '../../utils/formatQuantity';
import { OutputText } from './OutputText';

interface Props {
  run: BenchmarkRun;
}

function formatBattery({ powerStart, powerEnd }: RunEnvironment): string {
  const levels = [powerStart.batteryLevel, powerEnd?.batteryLevel]
    .filter(level => typeof level === 'number')
    .map(level => `${formatNumber(level * 100)}%`);
  return levels.length > 0 ? [...new Set(levels)].join(' to ') : 'Not reported';
}

function formatFlag(atStart: boolean, atEnd = atStart): string {
  if (atStart === atEnd) {
    return atStart ? 'Yes' : 'No';
  }
  return atStart ? 'At the start' : 'At the end';
}

function listConditions(environment: RunEnvironment) {
  const { device, powerStart, powerEnd } = environment;
  return Object.entries({
    Device: `${device.modelName} · ${formatNumber(device.totalRamMB)} MB RAM`,
    System: `${device.osName} ${device.osVersion}`,
    Battery: formatBattery(environment),
    Charging: formatFlag(powerStart.isCharging, powerEnd?.isCharging),
    'Low-power mode': formatFlag(
      powerStart.isLowPowerMode,
      powerEnd?.isLowPowerMode,
    ),
    App: `${environment.appVersion} · ${environment.isDebugBuild ? 'debug' : 'release'} build`,
    Engine: environment.engineVersion,
    'Engine features': environment.engineSystemInfo ?? 'Not reported',
  });
}

/** The conditions that make the figures read low, shown while the section is collapsed. */
function describeWarnings(environment: RunEnvironment): string {
  const { powerStart, powerEnd, isDebugBuild } = environment;
  return [
    (powerStart.isLowPowerMode || powerEnd?.isLowPowerMode) &&
      'Low-power mode was on',
    isDebugBuild && 'Debug build',
  ]
    .filter(Boolean)
    .join(' · ');
}

function listPlanSettings(settings: PlanSettings) {
  return Object.entries({
    'Max output tokens': formatNumber(settings.maxTokens),
    Temperature: String(settings.temperature),
    Seed: String(settings.seed),
    Repeats: String(settings.repeats),
    Thinking: settings.enableThinking ? 'On' : 'Off',
    'Fixed cooldown':
      settings.fixedCooldownMs > 0
        ? formatDuration(settings.fixedCooldownMs)
        : 'None',
  });
}

function renderEntries(entries: [string, string][]) {
  return entries.map(([label, value]) => (
    <DetailRow key={label} label={label} value={value} />
  ));
}

export function ConditionsCard({ run }: Props) {
  const { environment, planSettings, promptSnapshot } = run;
  return (
    <RowGroup>
      <Disclosure title="Conditions" subtitle={describeWarnings(environment)}>
        {renderEntries(listConditions(environment))}
      </Disclosure>
      <Disclosure title="Prompt and settings">
        {planSettings.systemPrompt !== '' && (
          <>
            <AppText variant="footnote" tone="neutral">
              System prompt
            </AppText>
            <OutputText text={planSettings.systemPrompt} />
            <AppText variant="footnote" tone="neutral">
              Prompt
            </AppText>
          </>
        )}
        <OutputText text={promptSnapshot} />
        {renderEntries(listPlanSettings(planSettings))}
      </Disclosure>
    </RowGroup>
  );
}
