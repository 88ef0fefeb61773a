import type { PickedPhoto } from './photos';
import type { CardKind, Category } from './records';
import type { PhotoView } from './views';

// Forms hold text as it was typed. An empty field is ''.

export interface CardForm {
  storeName: string;
  serviceName: string;
  category: Category;
  customCategory: string;
  kind: CardKind;
  currency: string;
  openedAt: string;
  paidAmount: string;
  expiresAt: string;
  totalVisits: string;
  bonusVisits: string;
  /** Empty means the amount paid. */
  faceValue: string;
  bonusValue: string;
  termStart: string;
  termEnd: string;
  alreadyUsed: string;
  memberNumber: string;
  note: string;
}

export interface TopUpForm {
  day: string;
  paidAmount: string;
  addedUnits: string;
  bonusUnits: string;
  termStart: string;
  termEnd: string;
  /** Empty leaves the card's expiry as it is. */
  expiresAt: string;
  note: string;
}

export type FormPhoto = PhotoView | PickedPhoto;

export interface VisitForm {
  cardId: string;
  day: string;
  time: string;
  specialist: string;
  usedUnits: string;
  rating: number | null;
  notes: string;
  photos: FormPhoto[];
}

export const REMINDER_CHOICES = ['none', 'hour', 'day', 'custom'] as const;
export const REMINDER_UNITS = ['minutes', 'hours', 'days'] as const;

export interface BookingForm {
  cardId: string;
  day: string;
  time: string;
  specialist: string;
  reminder: (typeof REMINDER_CHOICES)[number];
  reminderCount: string;
  reminderUnit: (typeof REMINDER_UNITS)[number];
  repeats: boolean;
  weeks: string;
  note: string;
}

/** The store's balance, a no-show's charge or a refund, by the adjustment's reason. */
export interface AdjustmentForm {
  figure: string;
  note: string;
}

export interface PauseForm {
  firstDay: string;
  lastDay: string;
}

export type FieldName = keyof (CardForm &
  TopUpForm &
  VisitForm &
  BookingForm &
  AdjustmentForm &
  PauseForm);
