import ListChecks from 'lucide-react-native/icons/list-checks';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Sprout from 'lucide-react-native/icons/sprout';
import TestTube from 'lucide-react-native/icons/test-tube';
import TestTubes from 'lucide-react-native/icons/test-tubes';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import type { ReactNode } from 'react';

import type { IconSource } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { useFormat } from '../hooks/useFormat';
import { formatCareItem } from '../services/i18n/careText';
import type { CareItem } from '../services/logbook/careItem';

const ICONS: Record<CareItem['kind'], IconSource> = {
  cleanup: Sprout,
  forecast: TrendingDown,
  test: TestTube,
  monthlyTest: TestTubes,
  maintenance: ListChecks,
  waterChange: RefreshCw,
};

interface CareRowProps {
  item: CareItem;
  now: number;
  onPress: () => void;
}

export function CareRow({ item, now, onPress }: CareRowProps): ReactNode {
  const format = useFormat();
  return (
    <ListRow icon={ICONS[item.kind]} {...formatCareItem(item, format, now)} onPress={onPress} />
  );
}
