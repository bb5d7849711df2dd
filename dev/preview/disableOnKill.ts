/**
 * Returns a view of an asynchronous service whose methods do nothing, and never
 * settle, once `killSignal` has aborted. A killed app then cannot write.
 */
export function disableOnKill<Service extends object>(
  service: Service,
  killSignal: AbortSignal,
): Service {
  return new Proxy(service, {
    get(target, key) {
      const member: unknown = Reflect.get(target, key);
      if (typeof member !== 'function') {
        return member;
      }
      return (...parameters: unknown[]) =>
        killSignal.aborted
          ? new Promise(() => {})
          : member.apply(target, parameters);
    },
  });
}
