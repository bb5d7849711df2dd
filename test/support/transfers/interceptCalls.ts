import type { AppServices } from '../../../src/types/services';

type Interceptor = (
  name: string,
  call: () => Promise<unknown>,
) => Promise<unknown>;

function interceptService<Service extends object>(
  service: Service,
  intercept: Interceptor,
): Service {
  return new Proxy(service, {
    get(target, name) {
      const member: unknown = Reflect.get(target, name);
      return typeof member === 'function' && name !== 'subscribe'
        ? (...parameters: unknown[]) =>
            intercept(String(name), () => member(...parameters))
        : member;
    },
  });
}

/** Routes every asynchronous service call of the models store through `intercept`. */
export function interceptCalls(
  services: AppServices,
  intercept: Interceptor,
): AppServices {
  return {
    ...services,
    filePicker: interceptService(services.filePicker, intercept),
    files: interceptService(services.files, intercept),
    inspector: interceptService(services.inspector, intercept),
    network: interceptService(services.network, intercept),
    storage: interceptService(services.storage, intercept),
  };
}
