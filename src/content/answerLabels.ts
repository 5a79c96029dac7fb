import type { Question, Schemas, Severity, Topic } from '../api/types';

export const DISCLAIMER =
  'Orientación generada por IA, a distancia.\nNo sustituye a un profesional.';

export const SECTION_TITLES = {
  steps: 'Qué puedes hacer tú',
  callPro: 'Cuándo llamar a un profesional',
  price: 'Precio orientativo en España',
  askGarage: 'Qué preguntar en el taller',
  watering: 'Riego',
  visit: '¿Veterinario?',
  listing: 'Tu anuncio',
};

interface AnswerLabels {
  likely: string;
  alternatives: string;
  severity: string;
  levels: Record<Severity, string>;
}

const DIAGNOSIS_LABELS: AnswerLabels = {
  likely: 'Causa más probable',
  alternatives: 'También podría ser',
  severity: 'Gravedad',
  levels: { low: 'Leve', medium: 'Moderada', high: 'Grave', urgent: 'Urgente' },
};

const RISK_LABELS = {
  severity: 'Riesgo',
  levels: { low: 'Bajo', medium: 'Medio', high: 'Alto', urgent: 'Urgente' },
};

export function getAnswerLabels(topic: Topic): AnswerLabels {
  switch (topic) {
    case 'sell':
      return {
        likely: 'Valoración',
        alternatives: 'Otras opciones',
        ...RISK_LABELS,
      };
    case 'cook':
      return {
        likely: 'Qué cenar',
        alternatives: 'Otras ideas',
        ...RISK_LABELS,
      };
    default:
      return DIAGNOSIS_LABELS;
  }
}

export interface Verdict {
  label: string;
  level: Severity;
}

const DRIVING_VERDICTS: Record<Schemas['CarExtras']['canDrive'], Verdict> = {
  yes: { label: 'Puedes seguir conduciendo', level: 'low' },
  caution: { label: 'Conduce con precaución', level: 'medium' },
  no: { label: 'No sigas conduciendo', level: 'urgent' },
};

export const VISIT_VERDICTS: Record<
  Schemas['PetsExtras']['visit'],
  Verdict & { shortLabel: string }
> = {
  watch: {
    label: 'Puedes vigilar en casa',
    shortLabel: 'Vigila en casa',
    level: 'low',
  },
  vetToday: {
    label: 'Ve hoy al veterinario',
    shortLabel: 'Ve hoy mismo',
    level: 'high',
  },
};

export function getVerdict(question: Question): Verdict | undefined {
  if (question.answer && question.topic === 'car') {
    return DRIVING_VERDICTS[question.answer.extras.canDrive];
  }
  if (question.answer && question.topic === 'pets') {
    return VISIT_VERDICTS[question.answer.extras.visit];
  }
  return undefined;
}

export function formatWatering(days: number): string {
  return days === 1 ? 'Cada día' : `Cada ${days} días`;
}
