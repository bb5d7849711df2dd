import { createContext, useEffect, useState, type ReactNode } from 'react';
import { useRequiredContext } from '../../hooks/useRequiredContext';
import { createDialogs, type Dialogs } from './createDialogs';
import { DialogModal } from './DialogModal';
import type { DialogRequest } from './dialogRequest';

// iOS ignores a presentation (a dialog, a share sheet) that starts before the previous modal is dismissed natively.
const NATIVE_DISMISSAL_MS = 60;

const DialogsContext = createContext<Dialogs | null>(null);

interface Props {
  children: ReactNode;
}

/** Shows dialogs one at a time, in request order. */
export function DialogProvider({ children }: Props) {
  const [requests, setRequests] = useState<DialogRequest[]>([]);
  const [closedChoice, setClosedChoice] = useState<{
    optionIndex: number | null;
  } | null>(null);
  const [dialogs] = useState(() =>
    createDialogs(request => setRequests(queue => [...queue, request])),
  );
  const [request] = requests;

  useEffect(() => {
    if (!request || !closedChoice) {
      return;
    }
    const timer = setTimeout(() => {
      setRequests(queue => queue.slice(1));
      setClosedChoice(null);
      request.resolve(closedChoice.optionIndex);
    }, NATIVE_DISMISSAL_MS);
    return () => clearTimeout(timer);
  }, [request, closedChoice]);

  return (
    <DialogsContext value={dialogs}>
      {children}
      {request && !closedChoice && (
        <DialogModal
          request={request}
          onClosed={optionIndex => setClosedChoice({ optionIndex })}
        />
      )}
    </DialogsContext>
  );
}

export function useDialogs(): Dialogs {
  return useRequiredContext(DialogsContext, 'DialogProvider');
}
