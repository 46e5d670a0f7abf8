import {
  loadSession,
  loadSessionPage,
  loadStationRanking,
} from '@/services/chargeLogService';
import { loadExpense, loadExpensePage } from '@/services/expenseService';
import {
  loadGeofences,
  loadUnplacedSessions,
} from '@/services/geofenceService';
import { loadComparison, loadStatement } from '@/services/statementService';
import { loadTrip, loadTripPage } from '@/services/tripService';
import { addEndpoints } from '../records';

export const {
  useTripsInfiniteQuery,
  useTripQuery,
  useSessionsInfiniteQuery,
  useSessionQuery,
  useUnplacedSessionsQuery,
  useStationRankingQuery,
  useGeofencesQuery,
  useExpensesInfiniteQuery,
  useExpenseQuery,
  useComparisonQuery,
  useStatementQuery,
} = addEndpoints(({ query, pages }) => ({
  trips: pages(loadTripPage, ['trip', 'entitlement']),
  trip: query(loadTrip, ['trip', 'entitlement']),
  sessions: pages(loadSessionPage, ['charge_session', 'entitlement']),
  session: query(loadSession, ['charge_session']),
  unplacedSessions: query(loadUnplacedSessions, ['charge_session']),
  stationRanking: query(loadStationRanking, [
    'charge_session',
    'geofence',
    'settings',
    'entitlement',
  ]),
  geofences: query(loadGeofences, ['geofence']),
  expenses: pages(loadExpensePage, ['expense']),
  expense: query(loadExpense, ['expense']),
  comparison: query(loadComparison, ['settings']),
  statement: query(loadStatement, [
    'trip',
    'charge_session',
    'expense',
    'settings',
    'entitlement',
  ]),
}));
