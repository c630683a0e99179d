import { getShortName } from './displayName';

const AFTERNOON_START_HOUR = 12;
const EVENING_START_HOUR = 18;

function getDayPeriod(hour) {
  if (hour < AFTERNOON_START_HOUR) {
    return 'morning';
  }
  return hour < EVENING_START_HOUR ? 'afternoon' : 'evening';
}

/** "Good morning, Marta". */
export function formatGreeting(displayName, now = new Date()) {
  return `Good ${getDayPeriod(now.getHours())}, ${getShortName(displayName)}`;
}
