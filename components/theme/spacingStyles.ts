import { createTokenStyles } from './createTokenStyles';
import { SPACING } from './tokens';

export const GAP_STYLES = createTokenStyles(SPACING, (gap) => ({ gap }));
export const PADDING_STYLES = createTokenStyles(SPACING, (padding) => ({ padding }));
