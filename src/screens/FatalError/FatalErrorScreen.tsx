import Check from 'lucide-react-native/icons/check';
import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import Copy from 'lucide-react-native/icons/copy';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { displayName } from '../../../app.json';
import {
  Button,
  CodeBox,
  Disclosure,
  EqualColumns,
  RowGroup,
  Screen,
  ScreenScroll,
  StatusMessage,
} from '../../components/ui';
import { useServices } from '../../hooks/useServices';
import { NewerFormatError } from '../../storage/formatVersion';
import { formatErrorReport } from './formatErrorReport';

interface Props {
  error: unknown;
  onRetry: () => void;
}

/** Replaces the app after a failed launch or an error during rendering. */
export function FatalErrorScreen({ error, onRetry }: Props) {
  const { appInfo, clipboard } = useServices();
  const [isCopied, setIsCopied] = useState(false);

  if (error instanceof NewerFormatError) {
    return (
      <Screen title={displayName}>
        <ScreenScroll>
          <StatusMessage
            icon={CircleArrowUp}
            title="Update to continue"
            message={`A newer version of ${displayName} saved your data. It is untouched, and will open once you update.`}
          />
        </ScreenScroll>
      </Screen>
    );
  }

  const report = formatErrorReport(error, appInfo);
  function copyReport() {
    clipboard.setText(report);
    setIsCopied(true);
  }
  return (
    <Screen
      title={displayName}
      footer={
        <EqualColumns>
          <Button
            label={isCopied ? 'Copied' : 'Copy report'}
            icon={isCopied ? Check : Copy}
            variant="secondary"
            onPress={copyReport}
          />
          <Button label="Try again" icon={RotateCw} onPress={onRetry} />
        </EqualColumns>
      }
    >
      <ScreenScroll>
        <StatusMessage
          icon={TriangleAlert}
          tone="danger"
          title="Something went wrong"
          message="Your saved models, plans and runs are not affected. If it happens again, copy the report and send it to the developer."
        />
        <RowGroup>
          <Disclosure title="Error report">
            <CodeBox>{report}</CodeBox>
          </Disclosure>
        </RowGroup>
      </ScreenScroll>
    </Screen>
  );
}
