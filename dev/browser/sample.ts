import type { Services } from '../../src/services';
import { fillIfEmpty, SAMPLES, type Sample } from '../sample';
import { parameter, setParameter } from './address';
import { drawReceipt } from './receipt';

const sampleInAddress = (): Sample => {
  const asked = parameter('sample');
  if (asked.startsWith('{')) return JSON.parse(asked);
  const sample = new Map(Object.entries(SAMPLES)).get(asked);
  if (!sample)
    throw new Error(`The samples are: ${Object.keys(SAMPLES).join(', ')}`);
  return sample !== 'demo' && parameter('photos') === 'none'
    ? { ...sample, photos: 0 }
    : sample;
};

export const loadSample = async (services: Services) => {
  const notice = document.createElement('p');
  notice.textContent = 'Making sample data…';
  notice.style.cssText = 'margin: auto; font-family: sans-serif';
  document.getElementById('root')?.append(notice);
  try {
    await fillIfEmpty(services, sampleInAddress(), drawReceipt);
    // Or a reload after Delete all data would bring the sample back.
    setParameter('sample', '');
    setParameter('photos', '');
  } finally {
    notice.remove();
  }
};
