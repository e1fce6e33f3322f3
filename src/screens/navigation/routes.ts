import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { Direction, MeasuredParameter, Parameter } from '../../services/chemistry/parameters';
import type { Addition } from '../../services/logbook/records/entries';
import type { EntryCollection } from '../../services/logbook/records/recordSet';

export type TabParams = {
  Dashboard: undefined;
  History: { collection: EntryCollection } | undefined;
  Graphs: { parameter: Parameter } | undefined;
  More: undefined;
};

/** A screen keeps the pool that it was opened for, even if the active pool changes. */
type PoolParams = { poolId: string };

export type StackParams = {
  Onboarding: undefined;
  Home: NavigatorScreenParams<TabParams> | undefined;
  PoolSwitcher: undefined;
  /** Without `poolId` it creates a pool. The volume calculator returns `calculatedVolume`. */
  PoolEditor: { poolId?: string; calculatedVolume?: { litres: number } };
  VolumeCalculator: { poolId?: string };
  /** `parameters` limits the form to those readings. `initialParameter` is focused first. */
  TestEditor: PoolParams & {
    testId?: string;
    parameters?: MeasuredParameter[];
    initialParameter?: MeasuredParameter;
  };
  AdditionEditor: PoolParams & {
    additionId?: string;
    prefill?: Pick<Addition, 'chemicalId'> &
      Partial<Pick<Addition, 'strengthPct' | 'amount' | 'unit'>>;
  };
  MaintenanceEditor: PoolParams & {
    eventId?: string;
    prefill?: { itemIds: string[]; replacedPct?: number };
    /** During a service visit, saving continues to the report. */
    isVisit?: boolean;
  };
  MaintenanceItems: PoolParams;
  Calculator: PoolParams & { parameter?: MeasuredParameter; direction?: Direction };
  Plan: PoolParams;
  Targets: PoolParams;
  TargetEditor: PoolParams & { parameter: Parameter };
  FillWater: PoolParams;
  Chemicals: PoolParams;
  /** One pool's settings for a product. */
  ProductEditor: PoolParams & { chemicalId: string };
  CustomChemicalEditor: PoolParams & { chemicalId?: string };
  Guide: PoolParams;
  GuideArticle: PoolParams & { topic: Parameter | 'safety' };
  Cleanup: PoolParams;
  SaltCell: PoolParams;
  Reminders: PoolParams;
  Report: PoolParams;
  Usage: PoolParams;
  Settings: undefined;
  Units: undefined;
  About: undefined;
  Backup: undefined;
  Restore: undefined;
  Export: PoolParams;
  Import: PoolParams;
};

export type StackScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<
  StackParams,
  Name
>;

export type TabScreenProps<Name extends keyof TabParams> = CompositeScreenProps<
  BottomTabScreenProps<TabParams, Name>,
  NativeStackScreenProps<StackParams>
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- types useNavigation by declaration merging
    interface RootParamList extends StackParams {}
  }
}
