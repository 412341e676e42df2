import { createContext, useContext, type Context } from 'react';
import type { Services } from '../services/createServices';
import type { UserServices } from '../services/userServices';
import type { NativeViews } from '../types/nativeViews';

export const ServicesContext = createContext<Services | undefined>(undefined);
export const NativeViewsContext = createContext<NativeViews | undefined>(undefined);
export const UserContext = createContext<UserServices | undefined>(undefined);

function useProvided<Value>(context: Context<Value | undefined>): Value {
  const value = useContext(context);
  if (!value) throw new Error('This component is outside the provider that it needs');
  return value;
}

export const useServices = (): Services => useProvided(ServicesContext);
export const useNativeViews = (): NativeViews => useProvided(NativeViewsContext);

/** Only for screens behind sign-in. */
export const useUser = (): UserServices => useProvided(UserContext);
