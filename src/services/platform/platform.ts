import type { ComponentType } from 'react';

import type { BackupPlatform } from './backup';
import type { Clock } from './clock';
import type { DatabaseProvider } from './database';
import type { DateTimePickerProps } from './dateTimePicker';
import type { DeviceLocale } from './deviceLocale';
import type { Files } from './files';
import type { Notifier } from './notifier';

/** Everything that the app needs from the device. Each entry point supplies its own. */
export interface Platform {
  database: DatabaseProvider;
  backup: BackupPlatform;
  files: Files;
  notifier: Notifier;
  clock: Clock;
  locale: DeviceLocale;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
