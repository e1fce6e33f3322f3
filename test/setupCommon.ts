import logger from '@nozbe/watermelondb/utils/common/logger';
import fc from 'fast-check';

fc.configureGlobal({ seed: 20270108 });
logger.silence();
