import type { Answer, Question } from '../api/types';
import {
  DISCLAIMER,
  formatWatering,
  getAnswerLabels,
  getVerdict,
  SECTION_TITLES,
  VISIT_VERDICTS,
} from '../content/answerLabels';
import { getSafetyGuide } from '../content/safetyGuides';
import { TOPICS } from '../content/topics';
import { toPlainText } from './markdown';
import { formatPrice, formatPriceRange } from './price';

/** A section without lines is omitted. */
function formatSection(title: string, lines: (string | undefined)[]): string {
  const presentLines = lines.filter(Boolean);
  return presentLines.length > 0
    ? [title.toUpperCase(), ...presentLines].join('\n')
    : '';
}

function formatSteps(steps: readonly string[]): string[] {
  return steps.map((step, index) => `${index + 1}. ${toPlainText(step)}`);
}

function formatBullets(items: string[]): string[] {
  return items.map(item => `• ${toPlainText(item)}`);
}

function formatExtras(question: Question): string[] {
  if (!question.answer) {
    return [];
  }
  switch (question.topic) {
    case 'car':
      return [
        formatSection(
          SECTION_TITLES.askGarage,
          formatBullets(question.answer.extras.askGarage),
        ),
      ];
    case 'home':
      return [];
    case 'plants':
      return [
        formatSection(SECTION_TITLES.watering, [
          formatWatering(question.answer.extras.waterEveryDays),
        ]),
      ];
    case 'pets':
      return [
        formatSection(SECTION_TITLES.visit, [
          VISIT_VERDICTS[question.answer.extras.visit].shortLabel,
        ]),
      ];
    case 'sell': {
      const { askPrice, listingText } = question.answer.extras;
      return [
        formatSection(SECTION_TITLES.listing, [
          `Pide ${formatPrice(askPrice)}`,
          listingText,
        ]),
      ];
    }
    case 'cook':
      return question.answer.extras.recipes.map(({ name, minutes, steps }) =>
        formatSection(toPlainText(name), [
          `${minutes} min`,
          ...formatSteps(steps),
        ]),
      );
  }
}

/** The answer as plain text: the safety steps, every section, then the disclaimer. */
export function formatShareText(question: Question, answer: Answer): string {
  const { likely, callPro, priceRangeEUR } = answer;
  const labels = getAnswerLabels(question.topic);
  const guide = getSafetyGuide(question);
  return [
    guide && formatSection(guide.title, formatSteps(guide.steps)),
    `Atino · ${TOPICS[question.topic].name}\n«${question.text}»`,
    formatSection(
      labels.likely,
      [likely.title, likely.explanation].map(toPlainText),
    ),
    formatSection(labels.alternatives, formatBullets(answer.alternatives)),
    formatSection(labels.severity, [
      labels.levels[answer.severity],
      getVerdict(question)?.label,
    ]),
    formatSection(SECTION_TITLES.steps, formatSteps(answer.diySteps)),
    formatSection(
      SECTION_TITLES.callPro,
      [callPro.who, callPro.when].map(toPlainText),
    ),
    priceRangeEUR &&
      formatSection(SECTION_TITLES.price, [
        formatPriceRange(priceRangeEUR),
        toPlainText(priceRangeEUR.note),
      ]),
    ...formatExtras(question),
    DISCLAIMER,
  ]
    .filter(Boolean)
    .join('\n\n');
}
