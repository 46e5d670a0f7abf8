export { useGlanceQuery as default } from '@/store/queries/glanceQueries';
