/** Returns a function that gives the `YYYY-MM-DD` date of an instant in the IANA zone `timeZone`. */
export function createZonedDateFormatter(timeZone: string): (instant: number) => string {
  const format = new Intl.DateTimeFormat('en-US', { timeZone, year: 'numeric', month: '2-digit', day: '2-digit' });
  return (instant) => {
    const [month, day, year] = format.format(instant).split('/');
    return `${year}-${month}-${day}`;
  };
}

export function isTimeZone(timeZone: string): boolean {
  try {
    createZonedDateFormatter(timeZone);
    return true;
  } catch (error) {
    if (error instanceof RangeError) return false;
    throw error;
  }
}

export function getUtcDate(instant: number): string {
  return new Date(instant).toISOString().slice(0, 10);
}
