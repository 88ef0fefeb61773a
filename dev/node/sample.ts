import type { Services } from '../../src/services';
import { fillIfEmpty, type Sample } from '../sample';
import { blankJpeg } from './jpeg';

/** Node cannot draw, so its receipts are blank. */
export const loadSample = (services: Services, sample: Sample) =>
  fillIfEmpty(services, sample, receipt => blankJpeg(receipt.id));
