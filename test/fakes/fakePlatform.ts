function createObservableFlag() {
  const listeners = new Set<(value: boolean) => void>();
  let currentValue = true;
  return {
    listeners,
    getValue: () => currentValue,
    setValue(value: boolean) {
      currentValue = value;
      listeners.forEach(listener => listener(value));
    },
    subscribe(listener: (value: boolean) => void) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}

export function createFakeNetwork() {
  const { getValue, setValue, ...subscription } = createObservableFlag();
  return {
    ...subscription,
    isConnected: async () => getValue(),
    setConnected: setValue,
  };
}

export function createFakeLifecycle() {
  const { getValue, setValue, ...subscription } = createObservableFlag();
  return { ...subscription, isForeground: getValue, setForeground: setValue };
}

export function createFakeScreenLock() {
  const screenLock = {
    isAwake: false,
    setKeepAwake(isAwake: boolean) {
      screenLock.isAwake = isAwake;
    },
  };
  return screenLock;
}

export function createFakeAppearance() {
  const appearance = {
    theme: 'system',
    setTheme(theme: string) {
      appearance.theme = theme;
    },
  };
  return appearance;
}

export function createFakeClipboard() {
  const clipboard = {
    text: '',
    getText: async (): Promise<string> => clipboard.text,
    setText(text: string) {
      clipboard.text = text;
    },
  };
  return clipboard;
}

export function createFakeShareSheet() {
  const shareSheet = {
    sharedFiles: [] as { path: string; mimeType: string }[],
    outcome: 'shared' as 'shared' | 'dismissed',
    async shareFile(
      path: string,
      mimeType: string,
    ): Promise<'shared' | 'dismissed'> {
      shareSheet.sharedFiles.push({ path, mimeType });
      return shareSheet.outcome;
    },
  };
  return shareSheet;
}
