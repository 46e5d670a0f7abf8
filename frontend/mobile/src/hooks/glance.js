import { GLANCE_SOURCES, loadGlance } from '@/services/glance/glanceService';
import { defineQuery } from '@/store/records';

export const useGlance = defineQuery('glance', loadGlance, GLANCE_SOURCES);
