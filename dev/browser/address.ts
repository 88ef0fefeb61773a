import { CLOUD_MODES } from '../standIns/cloud';

/** The first of each is what holds without the parameter. */
export const CHOICES = {
  notifications: ['granted', 'denied'],
  camera: ['granted', 'denied', 'unavailable'],
  cloud: CLOUD_MODES,
  unlock: ['unlocked', 'refused', 'unavailable'],
} as const;

export type ChoiceName = keyof typeof CHOICES;
export type Parameter = ChoiceName | 'sample' | 'photos' | 'fail';

export const parameter = (name: Parameter) =>
  new URLSearchParams(location.search).get(name) ?? '';

/** An empty value removes the parameter. */
export const setParameter = (name: Parameter, value: string) => {
  const address = new URL(location.href);
  if (value) address.searchParams.set(name, value);
  else address.searchParams.delete(name);
  history.replaceState(null, '', address);
  dispatchEvent(new PopStateEvent('popstate'));
};

export const onAddressChange = (listener: () => void) => {
  addEventListener('popstate', listener);
  return () => removeEventListener('popstate', listener);
};

export const failingCalls = () => parameter('fail').split(',').filter(Boolean);

export const choice = <Name extends ChoiceName>(
  name: Name,
): (typeof CHOICES)[Name][number] =>
  CHOICES[name].find(value => value === parameter(name)) ?? CHOICES[name][0];
