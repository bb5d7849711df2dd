import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import { useDialogs } from '../../components/dialogs';
import {
  Card,
  IconTile,
  ListRow,
  RowGroup,
  SectionLabel,
  SegmentedControl,
  Toggle,
} from '../../components/ui';
import { useAppState } from '../../hooks/useAppState';
import type { Preferences } from '../../types/preferences';

const THEME_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'dark', label: 'Dark' },
  { value: 'light', label: 'Light' },
] as const;

const ANALYTICS_LABEL = 'Share usage statistics';

export function PreferencesSection() {
  const dialogs = useDialogs();
  const { preferences, updatePreferences } = useAppState(
    'preferences',
    state => state,
  );

  function savePreferences(changes: Partial<Preferences>) {
    dialogs.runAction("Couldn't save the setting", () =>
      updatePreferences(changes),
    );
  }

  return (
    <>
      <SectionLabel title="Theme" />
      <Card>
        <SegmentedControl
          label="Theme"
          role="radio"
          options={THEME_OPTIONS}
          value={preferences.theme}
          onChange={theme => savePreferences({ theme })}
        />
      </Card>
      <SectionLabel title="Privacy" />
      <RowGroup>
        <ListRow
          title={ANALYTICS_LABEL}
          subtitle="Anonymous. Never prompts, outputs or model names."
          leading={<IconTile icon={ChartNoAxesColumn} />}
          control={
            <Toggle
              label={ANALYTICS_LABEL}
              isOn={!preferences.analyticsOptOut}
              onChange={isOn => savePreferences({ analyticsOptOut: !isOn })}
            />
          }
        />
      </RowGroup>
    </>
  );
}
