const AFTERNOON_START_HOUR = 12;
const EVENING_START_HOUR = 18;
const HONORIFIC_PATTERN = /^(dr|mr|mrs|ms|prof)\.?\s/i;

function getDayPeriod(hour) {
  if (hour < AFTERNOON_START_HOUR) {
    return 'morning';
  }
  return hour < EVENING_START_HOUR ? 'afternoon' : 'evening';
}

/** "Good morning, Marta". A `displayName` that starts with an honorific is kept whole. */
export function formatGreeting(displayName, now = new Date()) {
  const name = HONORIFIC_PATTERN.test(displayName)
    ? displayName
    : displayName.split(' ')[0];
  return `Good ${getDayPeriod(now.getHours())}, ${name}`;
}
