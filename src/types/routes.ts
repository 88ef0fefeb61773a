import type { NavigatorScreenParams } from '@react-navigation/native';
import type {
  StackNavigationProp,
  StackScreenProps,
} from '@react-navigation/stack';
import type { FormPhoto } from './forms';
import type { Booking, TopUp, Visit } from './records';
import type { Day, TimeOfDay } from './time';
import type { BookingView, PhotoView } from './views';

export type TabRoutes = {
  Cards: undefined;
  Bookings: undefined;
  Stats: undefined;
  Settings: undefined;
};

/** A form that edits a record is handed it, and so opens without a wait. */
export type Routes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  CardDetail: { cardId: string };
  CardForm: { editId?: string; buyAgainId?: string };
  TopUpForm: { cardId: string; topUp?: TopUp };
  VisitForm: {
    cardId: string;
    visit?: Visit & { photos: PhotoView[] };
    booking?: BookingView;
    /** Set by the photo viewer on its way back. */
    removedPhoto?: FormPhoto;
  };
  BookingForm: {
    cardId: string;
    booking?: BookingView;
    slot?: { day: Day; time: TimeOfDay; specialist: string | null };
    note?: string;
    source?: Booking['source'];
  };
  AdjustmentForm:
    | { cardId: string; reason: 'matched' | 'closed' }
    | { cardId: string; reason: 'noShow'; bookingId: string };
  PauseForm: { cardId: string };
  PhotoViewer: { photos: FormPhoto[]; index: number; inForm?: boolean };
  Import: { path: string };
  Language: undefined;
  About: undefined;
};

export type Navigation = StackNavigationProp<Routes>;

export type ScreenProps<Name extends keyof Routes> = StackScreenProps<
  Routes,
  Name
>;
