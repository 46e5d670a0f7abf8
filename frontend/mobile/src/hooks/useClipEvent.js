export { useClipEventQuery as default } from '@/store/queries/sentryQueries';
