import { type ComponentType, createContext } from 'react';

import type { DateTimePickerProps } from '../services/platform/dateTimePicker';

/** The platform's date and time picker. */
export const DateTimePickerContext = createContext<ComponentType<DateTimePickerProps> | null>(null);
