/** A missing or unknown value gives today, the running shift or the first room. */
export type AttendanceLink = { date?: string; shiftId?: string; floorId?: string };

export function buildAttendanceHref(link: AttendanceLink): string {
  const parameters = Object.entries(link).flatMap(([name, value]) =>
    value ? [`${name}=${value}`] : [],
  );
  return `/attendance?${parameters.join('&')}`;
}
