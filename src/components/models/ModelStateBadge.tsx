import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import Copy from 'lucide-react-native/icons/copy';
import Download from 'lucide-react-native/icons/download';
import Pause from 'lucide-react-native/icons/pause';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { Tone } from '../../theme';
import type { ModelTarget } from '../../types/model';
import { Badge } from '../ui';
import {
  formatModelState,
  getDisplayState,
  type DisplayState,
} from './modelLabels';
import { useModelActivity } from './useModelActivity';

const APPEARANCES: Record<DisplayState, { tone: Tone; icon: LucideIcon }> = {
  ready: { tone: 'accent', icon: Check },
  failed: { tone: 'danger', icon: CircleAlert },
  unsupported: { tone: 'danger', icon: Ban },
  pending: { tone: 'neutral', icon: Clock },
  queued: { tone: 'neutral', icon: Clock },
  copying: { tone: 'warning', icon: Copy },
  verifying: { tone: 'warning', icon: ShieldCheck },
  downloading: { tone: 'warning', icon: Download },
  paused: { tone: 'warning', icon: Pause },
};

interface Props {
  model: ModelTarget;
  hasIcon?: boolean;
}

export function ModelStateBadge({ model, hasIcon }: Props) {
  const activity = useModelActivity(model.id);
  const { tone, icon } = APPEARANCES[getDisplayState(model, activity)];
  return (
    <Badge
      label={formatModelState(model, activity)}
      tone={tone}
      icon={hasIcon ? icon : undefined}
    />
  );
}
