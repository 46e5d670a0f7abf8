import { GLANCE_SOURCES, loadGlance } from '@/services/glanceService';
import { addEndpoints } from '../records';

export const { useGlanceQuery } = addEndpoints(({ query }) => ({
  glance: query(loadGlance, GLANCE_SOURCES),
}));
