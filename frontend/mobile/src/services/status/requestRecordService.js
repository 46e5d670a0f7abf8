import dayjs from 'dayjs';
import { clock } from '@/device/clock';
import {
  RECORD_DAYS,
  SLOT_MS,
  summarizeSpan,
} from '@/models/status/requestRecord';
import { databaseFor, ownerDatabase } from '@/repositories/core/database';
import { carRequestRepository } from '@/repositories/status/carRequestRepository';
import { DAY_MS } from '@/utils/time';

const PAGE_SIZE = 60;
// The days shown, and some to spare for those that a wrong clock adds.
const KEPT_DAYS = RECORD_DAYS + 3;

const midnight = daysAgo =>
  dayjs(clock.now()).subtract(daysAgo, 'day').startOf('day').valueOf();

const slotsSince = (scope, sinceMs) =>
  carRequestRepository.slots(databaseFor(scope), scope.vehicleId, {
    sinceMs,
    slotMs: SLOT_MS,
  });

export async function loadRecentRequests(scope) {
  const endMs = (Math.floor(clock.now() / SLOT_MS) + 1) * SLOT_MS;
  const slots = await slotsSince(scope, Math.min(endMs - DAY_MS, midnight(0)));
  return {
    today: summarizeSpan(slots, midnight(0), endMs),
    lastDay: summarizeSpan(slots, endMs - DAY_MS, endMs),
  };
}

/** One span a day, today first. */
export async function loadRequestWeek(scope) {
  const slots = await slotsSince(scope, midnight(RECORD_DAYS - 1));
  return Array.from({ length: RECORD_DAYS }, (_, daysAgo) =>
    summarizeSpan(slots, midnight(daysAgo), midnight(daysAgo - 1)),
  );
}

export async function loadRequestPage({ scope, withChecks }, before) {
  const items = await carRequestRepository.page(
    databaseFor(scope),
    scope.vehicleId,
    {
      sinceMs: midnight(RECORD_DAYS - 1),
      withChecks,
      before,
      limit: PAGE_SIZE,
    },
  );
  return {
    items,
    nextCursor: items.length === PAGE_SIZE ? items.at(-1) : null,
  };
}

export const forgetOldRequests = () =>
  ownerDatabase.commit(() => [carRequestRepository.keepNewestDays(KEPT_DAYS)]);
