import axios, { AxiosError, type AxiosInstance } from 'axios';
import type { Network } from '../../src/types/device';
import type { SimulatedPhone } from './simulatedPhone';

const noSignal = (): Promise<never> =>
  Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK));

/** Real requests to the local functions, dropped on the way there or back as the signal says. */
export function standInHttp(phone: SimulatedPhone, functionsUrl: string): AxiosInstance {
  const http = axios.create({ baseURL: functionsUrl, adapter: 'fetch' });
  http.interceptors.request.use(request =>
    ['good', 'answers get lost'].includes(phone.getState().signal) ? request : noSignal(),
  );
  http.interceptors.response.use(answer =>
    phone.getState().signal === 'good' ? answer : noSignal(),
  );
  return http;
}

export function standInNetwork(phone: SimulatedPhone): Network {
  return {
    onChange(listener) {
      const report = (): void => listener(phone.getState().signal !== 'none');
      report();
      return phone.subscribe((now, before) => now.signal !== before.signal && report());
    },
  };
}
