import type { Question } from '../../api/types';
import { formatDateGroup } from '../../utils/dates';

export interface DateSection {
  key: string;
  data: Question[];
}

/** Splits questions, newest first, into sections whose key is their heading. */
export function groupByDate(questions: Question[], now: Date): DateSection[] {
  const sections: DateSection[] = [];
  for (const question of questions) {
    const key = formatDateGroup(question.createdAt, now);
    const lastSection = sections.at(-1);
    if (lastSection?.key === key) {
      lastSection.data.push(question);
    } else {
      sections.push({ key, data: [question] });
    }
  }
  return sections;
}
