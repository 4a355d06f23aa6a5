import { startOfDay } from 'date-fns/startOfDay';
import type { Identification } from './identification';

export interface DaySection {
  key: string;
  day: Date;
  data: Identification[];
}

/** Groups identifications that are sorted newest first by their local calendar day. */
export function groupByDay(identifications: Identification[]): DaySection[] {
  const sections: DaySection[] = [];
  for (const identification of identifications) {
    const createdAt = new Date(identification.createdAt);
    const section = sections.at(-1);
    if (section && createdAt >= section.day) {
      section.data.push(identification);
    } else {
      const day = startOfDay(createdAt);
      sections.push({ key: day.toISOString(), day, data: [identification] });
    }
  }
  return sections;
}
