import {
  type NavigatorScreenParams,
  type RouteProp,
  useNavigation,
} from '@react-navigation/native';
import type {NativeStackNavigationProp} from '@react-navigation/native-stack';
import type {ComponentType} from 'react';
import type {CalendarDate} from '../models/calendar';
import type {DiveData} from '../models/dives/dive';
import type {Grouping} from '../models/dives/labels';
import type {Signal} from '../models/signals';
import type {TripData} from '../models/trips/trip';

/** Pages open inside whichever tab asks for them, so Back always returns to where the diver was. */
export type PageRoutes = {
  Log: undefined;
  LoggedDive: {diveId: string};
  Browse: undefined;
  Groups: {grouping: Grouping};
  GroupDives: {grouping: Grouping; name: string};
  LogbookFigures: undefined;

  Calculator: {waterTempC: number} | undefined;

  Trips: undefined;
  TripDetail: {tripId: string};
  Packing: {tripId: string};

  Gear: undefined;
  GearDetail: {gearId: string};

  Cards: undefined;
  CertificationDetail: {certificationId: string};
  InsuranceDetail: {insuranceId: string};

  More: undefined;
  SyncStatus: undefined;
  About: undefined;

  Signals: undefined;
  SignalDetail: {signal: Signal};

  Export: undefined;
};

/** Tasks cover the tabs until they are finished or closed. */
export type TaskRoutes = {
  DayEntry:
    {tripId?: string; date?: CalendarDate; kit?: Partial<DiveData>} | undefined;
  DiveEdit: {diveId: string};
  BulkEdit: {diveIds: string[]};

  TripForm:
    | {tripId?: string; plan?: Partial<TripData>; onlyRentals?: boolean}
    | undefined;

  GearForm: {gearId: string} | undefined;
  ServiceForm: {gearId: string; serviceId?: string};

  CertificationForm: {certificationId: string} | undefined;
  /** With `renews`, the form adds the policy that follows this one. */
  InsuranceForm: {insuranceId: string; renews?: boolean} | undefined;
  Counter: {cardId: string} | undefined;

  /** Only `section` starts unfolded. */
  Profile: {section: 'body' | 'paperwork' | 'experience'} | undefined;

  Import: undefined;

  Assistant: undefined;
};

export type TabName = 'log' | 'trips' | 'gear' | 'cards' | 'more';

type Routes = PageRoutes &
  TaskRoutes & {
    /** For a task that ends on another page than the one it began on. */
    Tabs: NavigatorScreenParams<
      Record<TabName, NavigatorScreenParams<PageRoutes>>
    >;
  };

export interface RouteProps<Name extends keyof Routes> {
  route: RouteProp<Routes, Name>;
}

type Screens<Names extends keyof Routes> = {
  [Name in Names]?: ComponentType<RouteProps<Name>>;
};

/** What each feature's `index.tsx` adds to the app. */
export interface FeatureStack {
  pages?: Screens<keyof PageRoutes>;
  tasks?: Screens<keyof TaskRoutes>;
  /** Work that runs for as long as someone is signed in. It draws nothing. */
  Background?: ComponentType;
}

export function useAppNavigation(): NativeStackNavigationProp<Routes> {
  return useNavigation<NativeStackNavigationProp<Routes>>();
}
