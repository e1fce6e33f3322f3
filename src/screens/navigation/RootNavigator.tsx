import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import { type ReactNode, useMemo } from 'react';

import { useResolvedTheme } from '../../../components/theme/ThemeProvider';
import { useDisplay } from '../../components/DisplayProvider';
import { useStoreState } from '../../hooks/useStoreState';
import { AboutScreen } from '../About/AboutScreen';
import { AdditionEditorScreen } from '../AdditionEditor/AdditionEditorScreen';
import { BackupScreen } from '../Backup/BackupScreen';
import { CalculatorScreen } from '../Calculator/CalculatorScreen';
import { ChemicalsScreen } from '../Chemicals/ChemicalsScreen';
import { CleanupScreen } from '../Cleanup/CleanupScreen';
import { CustomChemicalEditorScreen } from '../CustomChemicalEditor/CustomChemicalEditorScreen';
import { ExportScreen } from '../Export/ExportScreen';
import { FillWaterScreen } from '../FillWater/FillWaterScreen';
import { GuideScreen } from '../Guide/GuideScreen';
import { GuideArticleScreen } from '../GuideArticle/GuideArticleScreen';
import { ImportScreen } from '../Import/ImportScreen';
import { MaintenanceEditorScreen } from '../MaintenanceEditor/MaintenanceEditorScreen';
import { MaintenanceItemsScreen } from '../MaintenanceItems/MaintenanceItemsScreen';
import { OnboardingScreen } from '../Onboarding/OnboardingScreen';
import { PlanScreen } from '../Plan/PlanScreen';
import { PoolEditorScreen } from '../PoolEditor/PoolEditorScreen';
import { PoolSwitcherScreen } from '../PoolSwitcher/PoolSwitcherScreen';
import { ProductEditorScreen } from '../ProductEditor/ProductEditorScreen';
import { RemindersScreen } from '../Reminders/RemindersScreen';
import { ReportScreen } from '../Report/ReportScreen';
import { RestoreScreen } from '../Restore/RestoreScreen';
import { SaltCellScreen } from '../SaltCell/SaltCellScreen';
import { SettingsScreen } from '../Settings/SettingsScreen';
import { TargetEditorScreen } from '../TargetEditor/TargetEditorScreen';
import { TargetsScreen } from '../Targets/TargetsScreen';
import { TestEditorScreen } from '../TestEditor/TestEditorScreen';
import { UnitsScreen } from '../Units/UnitsScreen';
import { UsageScreen } from '../Usage/UsageScreen';
import { VolumeCalculatorScreen } from '../VolumeCalculator/VolumeCalculatorScreen';
import { HomeTabs } from './HomeTabs';
import type { StackParams } from './routes';
import { renderScreenLayout } from './screenLayout';

const Stack = createNativeStackNavigator<StackParams>();

/**
 * Gestures are off because water droplets register as swipes. The presentation stays 'card':
 * iOS cannot show the root's confirmation sheet over a native modal.
 */
const FORM_OPTIONS: NativeStackNavigationOptions = {
  gestureEnabled: false,
  animation: 'fade_from_bottom',
};

export function RootNavigator(): ReactNode {
  const { theme, highContrast } = useDisplay();
  const { colors, isDark } = useResolvedTheme(theme, highContrast);
  const hasPools = useStoreState((state) => state.pools.length > 0);
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, background: colors.bg },
    }),
    [colors, isDark],
  );
  return (
    <NavigationContainer theme={navigationTheme} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenLayout={renderScreenLayout} screenOptions={{ headerShown: false }}>
        {hasPools ? (
          <>
            <Stack.Screen name="Home" component={HomeTabs} />
            <Stack.Screen name="Calculator" component={CalculatorScreen} />
            <Stack.Screen name="Plan" component={PlanScreen} />
            <Stack.Screen name="Targets" component={TargetsScreen} />
            <Stack.Screen name="Chemicals" component={ChemicalsScreen} />
            <Stack.Screen name="MaintenanceItems" component={MaintenanceItemsScreen} />
            <Stack.Screen name="Guide" component={GuideScreen} />
            <Stack.Screen name="GuideArticle" component={GuideArticleScreen} />
            <Stack.Screen name="Cleanup" component={CleanupScreen} />
            <Stack.Screen name="Reminders" component={RemindersScreen} />
            <Stack.Screen name="Report" component={ReportScreen} />
            <Stack.Screen name="Usage" component={UsageScreen} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Screen name="Units" component={UnitsScreen} />
            <Stack.Screen name="About" component={AboutScreen} />
            <Stack.Screen name="Backup" component={BackupScreen} />
            <Stack.Screen name="Export" component={ExportScreen} />
            <Stack.Screen name="Import" component={ImportScreen} />
            <Stack.Group screenOptions={FORM_OPTIONS}>
              <Stack.Screen name="PoolSwitcher" component={PoolSwitcherScreen} />
              <Stack.Screen name="TestEditor" component={TestEditorScreen} />
              <Stack.Screen name="AdditionEditor" component={AdditionEditorScreen} />
              <Stack.Screen name="MaintenanceEditor" component={MaintenanceEditorScreen} />
              <Stack.Screen name="TargetEditor" component={TargetEditorScreen} />
              <Stack.Screen name="FillWater" component={FillWaterScreen} />
              <Stack.Screen name="ProductEditor" component={ProductEditorScreen} />
              <Stack.Screen name="CustomChemicalEditor" component={CustomChemicalEditorScreen} />
              <Stack.Screen name="SaltCell" component={SaltCellScreen} />
            </Stack.Group>
          </>
        ) : (
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        )}
        {/* The key closes these screens when onboarding ends or starts again. */}
        <Stack.Group navigationKey={hasPools ? 'main' : 'onboarding'}>
          <Stack.Screen name="PoolEditor" component={PoolEditorScreen} options={FORM_OPTIONS} />
          <Stack.Screen
            name="VolumeCalculator"
            component={VolumeCalculatorScreen}
            options={FORM_OPTIONS}
          />
          <Stack.Screen name="Restore" component={RestoreScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
