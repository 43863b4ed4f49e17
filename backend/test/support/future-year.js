const MONDAY = 1;

function nextYearWithMondayOnSecondOfJune() {
  let year = new Date().getUTCFullYear() + 1;
  while (new Date(`${year}-06-02`).getUTCDay() !== MONDAY) year += 1;
  return year;
}

/**
 * A year to move the sandbox's clock to, which only goes forward. From March on,
 * its dates always fall on the same weekdays, so tests can spell both out.
 */
export const YEAR = nextYearWithMondayOnSecondOfJune();
