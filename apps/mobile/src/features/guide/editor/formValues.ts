import { randomUUID } from 'expo-crypto';

import type {
  Guide,
  GuideAudience,
  GuideInputStatus,
  GuidePhase,
  GuideStep,
  Language,
  Topic,
} from '@/api/generated';

interface StepValues {
  /** The server's ID, which keeps readers' progress, or a temporary one for a new step. */
  id: string;
  title: string;
  body: string;
  translation: { title: string; body: string };
  agency: string;
  website: string;
  audience: GuideAudience;
}

export interface LinkedQuestion {
  id: string;
  title: string;
}

export interface GuideValues {
  language: Language;
  hasTranslation: boolean;
  title: string;
  summary: string;
  translation: { title: string; summary: string };
  topic: Topic | '';
  phase: GuidePhase;
  audience: GuideAudience;
  steps: StepValues[];
  relatedQuestions: LinkedQuestion[];
  /** The version that the editor opened. */
  version?: number;
  /** Set by the button that submits the form. */
  status?: GuideInputStatus;
}

export function buildStepValues(step?: GuideStep): StepValues {
  return {
    id: step?.id ?? randomUUID(),
    title: step?.title ?? '',
    body: step?.body ?? '',
    translation: step?.translation ?? { title: '', body: '' },
    agency: step?.agency ?? '',
    website: step?.website ?? '',
    audience: step?.audience ?? 'everyone',
  };
}

export function buildGuideValues(guide: Guide | undefined, language: Language): GuideValues {
  return {
    version: guide?.version,
    language: guide?.language ?? language,
    hasTranslation: Boolean(guide?.translation),
    title: guide?.title ?? '',
    summary: guide?.summary ?? '',
    translation: { title: '', summary: '', ...guide?.translation },
    topic: guide?.topic ?? '',
    phase: guide?.phase ?? 'none',
    audience: guide?.audience ?? 'everyone',
    steps: guide?.steps.map(buildStepValues) ?? [buildStepValues()],
    relatedQuestions: guide?.relatedQuestions.map(({ id, title }) => ({ id, title })) ?? [],
  };
}

export function buildGuideInput({
  hasTranslation,
  relatedQuestions,
  ...values
}: GuideValues): unknown {
  return {
    ...values,
    translation: hasTranslation ? values.translation : null,
    steps: values.steps.map((step) => ({
      ...step,
      translation: hasTranslation ? step.translation : null,
    })),
    relatedQuestionIds: relatedQuestions.map(({ id }) => id),
  };
}
